def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]


def get_error(response):
    return response.status_code, response.json()["code"]

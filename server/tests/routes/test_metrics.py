import json
from pathlib import Path

import pytest

from pacefolk.routes.metrics import compute_route_metrics
from pacefolk.routes.schemas import TrackPoint

# The app's tests read the same file.
VECTORS = json.loads((Path(__file__).parent / "metric_vectors.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_metrics_match_the_shared_vector(vector):
    points = [
        TrackPoint(lat=lat, lng=lng, elevation_m=elevation_m)
        for lat, lng, elevation_m in vector["points"]
    ]

    metrics = compute_route_metrics(points)

    actual = {"distanceM": metrics.distance_m, "gainM": metrics.gain_m, "lossM": metrics.loss_m}
    assert actual == pytest.approx(vector["expected"], abs=0.01)

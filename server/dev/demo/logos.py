"""Draws the logos of the demo's organisations."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from dev.demo.paths import REPOSITORY_ROOT

FONT_PATH = REPOSITORY_ROOT / "src/assets/fonts/Comfortaa-Bold.ttf"
LOGO_SIZE = 480


def draw_logo(name: str, color: str) -> bytes:
    """Return a PNG with the initials of name inside two lanes of a running track."""
    image = Image.new("RGB", (LOGO_SIZE, LOGO_SIZE), color)
    canvas = ImageDraw.Draw(image)
    for inset in (36, 66):
        bounds = (inset, inset + 60, LOGO_SIZE - inset, LOGO_SIZE - inset - 60)
        canvas.rounded_rectangle(bounds, radius=180 - inset, outline="white", width=10)
    initials = "".join(word[0] for word in name.split() if word[0].isupper())[:2]
    center = (LOGO_SIZE / 2, LOGO_SIZE / 2 + 8)
    canvas.text(center, initials, "white", ImageFont.truetype(FONT_PATH, 128), anchor="mm")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()

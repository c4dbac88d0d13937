"""The demo's pictures, composed from Microsoft's Fluent 3D emoji (MIT licence)."""

from collections.abc import Sequence
from functools import cache
from io import BytesIO
from typing import NamedTuple
from uuid import UUID

from PIL import Image, ImageDraw, ImageOps
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.paths import NODE_MODULES
from pacefolk.core.settings import Settings
from pacefolk.media.service import store_photo

EMOJI_DIRECTORY = NODE_MODULES / "@lobehub/fluent-emoji-3d/assets"
PRODUCT_SIZE = (800, 600)
SCENE_SIZE = (900, 600)
# Shapes are drawn at this scale and then reduced, because ImageDraw does not antialias.
MASK_SCALE = 2


class Sprite(NamedTuple):
    """An emoji, by its code points, with the centre and the edge length in pixels."""

    code_points: str
    x: int
    y: int
    size: int


class Scene(NamedTuple):
    sky_colors: tuple[str, str]
    hill_colors: tuple[str, str]
    sprites: Sequence[Sprite]


@cache
def load_emoji(code_points: str) -> Image.Image:
    return Image.open(EMOJI_DIRECTORY / f"{code_points}.webp").convert("RGBA")


def draw_gradient(size: tuple[int, int], top_color: str, bottom_color: str) -> Image.Image:
    return ImageOps.colorize(Image.linear_gradient("L"), top_color, bottom_color).resize(size)


def draw_ellipse(canvas: Image.Image, box: tuple[int, int, int, int], color: str) -> None:
    mask = Image.new("L", (canvas.width * MASK_SCALE, canvas.height * MASK_SCALE))
    ImageDraw.Draw(mask).ellipse([edge * MASK_SCALE for edge in box], fill=255)
    canvas.paste(color, mask=mask.reduce(MASK_SCALE))


def draw_sprite(canvas: Image.Image, sprite: Sprite, angle_deg: int = 0) -> None:
    emoji = load_emoji(sprite.code_points).resize((sprite.size, sprite.size))
    emoji = emoji.rotate(angle_deg, Image.Resampling.BILINEAR, expand=True)
    canvas.paste(emoji, (sprite.x - emoji.width // 2, sprite.y - emoji.height // 2), emoji)


def draw_product(code_points: str, tint: str, angle_deg: int) -> Image.Image:
    canvas = draw_gradient(PRODUCT_SIZE, "#F7F9FA", tint)
    draw_ellipse(canvas, (155, 55, 645, 545), tint)
    draw_sprite(canvas, Sprite(code_points, 400, 300, 370), angle_deg)
    return canvas


def draw_scene(scene: Scene) -> Image.Image:
    canvas = draw_gradient(SCENE_SIZE, *scene.sky_colors)
    draw_ellipse(canvas, (250, 340, 1400, 900), scene.hill_colors[0])
    draw_ellipse(canvas, (-500, 420, 1000, 1000), scene.hill_colors[1])
    for sprite in scene.sprites:
        draw_sprite(canvas, sprite)
    return canvas


async def store_illustration(
    session: AsyncSession, settings: Settings, owner_id: UUID, illustration: Image.Image
) -> UUID:
    content = BytesIO()
    illustration.save(content, "JPEG", quality=95)
    return (await store_photo(session, settings.media_directory, owner_id, content.getvalue())).id

"""A Hypothesis strategy for uploads: unusual, corrupt and truncated images."""

from io import BytesIO

from hypothesis import strategies
from PIL import ExifTags, Image

FORMATS_AND_MODES = [
    *(("JPEG", mode) for mode in ("RGB", "L", "CMYK")),
    *(("PNG", mode) for mode in ("RGBA", "1", "P", "LA", "I;16")),
    ("WEBP", "RGBA"),
    ("GIF", "P"),
]
SIZES = [(16, 16), (1, 1), (1, 16_000), (16_000, 1)]
# Headers and metadata are at the start of a JPEG or PNG, and at the end of a WebP.
BYTE_OFFSETS = strategies.sampled_from(range(-100, 200))


@strategies.composite
def generate_image_files(draw):
    image_format, mode = draw(strategies.sampled_from(FORMATS_AND_MODES))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = draw(strategies.sampled_from([6, 1, 3, 0, 65_535]))
    exif[ExifTags.Base.XResolution] = 72.0
    exif[ExifTags.Base.Make] = "Camera"
    output = BytesIO()
    Image.new(mode, draw(strategies.sampled_from(SIZES))).save(output, image_format, exif=exif)

    content = bytearray(output.getvalue())
    changes = strategies.dictionaries(BYTE_OFFSETS, strategies.integers(0, 255), max_size=3)
    for offset, byte in draw(changes).items():
        content[offset % len(content)] = byte
    return bytes(content[: draw(strategies.none() | BYTE_OFFSETS)])


UPLOADS = strategies.tuples(
    strategies.sampled_from(["photo.jpg", "", "../photo", 'a"\x00\r\n', "😀" * 2000]),
    generate_image_files(),
)

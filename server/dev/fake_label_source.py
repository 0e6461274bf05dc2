import re
from collections.abc import Mapping
from urllib.parse import quote, unquote

from kroplik.register.errors import DownloadError

URL_PREFIX = "sample-label:"
# Products with these initials get no label, so that the app's empty state can be seen.
UNLABELLED_INITIALS = ("F", "N")


class FakeLabelSource:
    """Serves a generated PDF that says it is a sample."""

    async def find_label_urls(self, product_names: Mapping[str, str]) -> dict[str, str]:
        return {
            register_id: URL_PREFIX + quote(name)
            for register_id, name in product_names.items()
            if not name.startswith(UNLABELLED_INITIALS)
        }

    async def fetch_label(self, url: str) -> bytes:
        if not url.startswith(URL_PREFIX):
            raise DownloadError(f"{url} is not a sample label.")
        return build_sample_pdf(unquote(url.removeprefix(URL_PREFIX)))


def build_sample_pdf(product_name: str) -> bytes:
    """Return a two-page A4 PDF. Its standard font has no Polish letters, so the text has none."""
    first_page = [
        (30, product_name),
        (22, "ETYKIETA TESTOWA / SAMPLE LABEL"),
        (14, "To nie jest etykieta tego produktu. Nie stosuj go na jej podstawie."),
        (14, "This is a sample from the development server, not the real label."),
    ]
    second_page = [(22, "ETYKIETA TESTOWA / SAMPLE LABEL"), (14, "Strona 2 / Page 2")]
    page = (
        b"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents %d 0 R"
        b" /Resources << /Font << /F1 3 0 R >> >> >>"
    )
    return serialize_pdf(
        [
            b"<< /Type /Catalog /Pages 2 0 R >>",
            b"<< /Type /Pages /Kids [4 0 R 6 0 R] /Count 2 >>",
            b"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
            page % 5,
            build_text_stream(first_page),
            page % 7,
            build_text_stream(second_page),
        ]
    )


def build_text_stream(lines: list[tuple[int, str]]) -> bytes:
    """Return a content stream; each line is a font size and its text."""
    commands = b"".join(
        b"/F1 %d Tf 0 -%d Td (%s) Tj\n" % (size, size * 2, encode_pdf_string(text))
        for size, text in lines
    )
    content = b"BT 60 800 Td\n%sET" % commands
    return b"<< /Length %d >>\nstream\n%s\nendstream" % (len(content), content)


def encode_pdf_string(text: str) -> bytes:
    return re.sub(r"[()\\]", r"\\\g<0>", text).encode("cp1252", "replace")


def serialize_pdf(objects: list[bytes]) -> bytes:
    body = b"%PDF-1.4\n"
    cross_references = b"0000000000 65535 f \n"
    for number, content in enumerate(objects, start=1):
        cross_references += b"%010d 00000 n \n" % len(body)
        body += b"%d 0 obj\n%s\nendobj\n" % (number, content)
    entry_count = len(objects) + 1
    trailer = b"trailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n" % (entry_count, len(body))
    return body + b"xref\n0 %d\n" % entry_count + cross_references + trailer + b"%%EOF\n"

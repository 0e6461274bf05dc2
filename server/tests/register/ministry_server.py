"""A local HTTP server that imitates the pages of the ministry's website."""

import threading
import time
from contextlib import contextmanager
from dataclasses import dataclass, field
from html import escape
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from tests.register.factories import PRODUCTS_FILE_NAME, USES_FILE_NAME

PRODUCTS_PAGE_PATH = "/web/rolnictwo/rejestr-rodkow-ochrony-roslin"
USES_PAGE_PATH = "/web/rolnictwo/wyszukiwarka-srodkow-ochrony-roslin"
LABELS_PAGE_PATH = "/web/rolnictwo/etykiety-srodkow-ochrony-roslin"
LABEL_INDEX_PATH = "/web/rolnictwo/a-b1"
LABEL_PATH = "/attachment/label"
LABEL_CONTENT = b"%PDF-1.4 label of Alfa"


@dataclass
class Reply:
    body: bytes = b""
    status: int = 200
    headers: dict = field(default_factory=dict)
    seconds_per_byte: float = 0


def build_page(titles_by_url):
    anchors = [
        f'<a class="file-download" href="{url}" '
        f'aria-label="Pobierz plik {escape(title)} Rozmiar: 0.5MB">{escape(title)}</a>'
        for url, title in titles_by_url.items()
    ]
    return Reply(f'<meta charset="utf-8">{"".join(anchors)}'.encode())


def build_redirect(location):
    return Reply(status=302, headers={"Location": location})


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        reply = self.server.replies.get(self.path, Reply(status=404))
        self.send_response(reply.status)
        for name, value in reply.headers.items():
            self.send_header(name, value)
        self.end_headers()
        if not reply.seconds_per_byte:
            self.wfile.write(reply.body)
            return
        for byte in reply.body:
            self.wfile.write(bytes([byte]))
            time.sleep(reply.seconds_per_byte)

    def log_message(self, *arguments):
        """Keep the test output free of access logs."""


class MinistryServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.replies = {}
        self.requested_paths = []

    def publish_edition(self, directory):
        """Serve the workbooks that `write_edition` wrote, and a label of Alfa 250 EC."""
        self.replies |= {
            PRODUCTS_PAGE_PATH: build_page(
                {
                    "/attachment/older": "rejestr_sor_20260930.xlsx",
                    "/attachment/products": "rejestr\u200b_sor\u200b_20261016.xlsx",
                }
            ),
            USES_PAGE_PATH: build_page({"/attachment/uses": USES_FILE_NAME}),
            LABELS_PAGE_PATH: build_page({LABEL_INDEX_PATH: "A-B", "/web/rolnictwo": "Start"}),
            LABEL_INDEX_PATH: build_page({LABEL_PATH: "Alfa 250 EC - ET 05-03-2026"}),
            "/attachment/products": Reply((directory / PRODUCTS_FILE_NAME).read_bytes()),
            "/attachment/uses": Reply((directory / USES_FILE_NAME).read_bytes()),
            LABEL_PATH: Reply(LABEL_CONTENT),
        }


@contextmanager
def run_ministry_server():
    with MinistryServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()

class RegisterImportError(Exception):
    """The source files cannot be imported; the message names the file and the cause."""


class DownloadError(Exception):
    """A request to the ministry failed or broke a limit; the message names the URL and cause."""

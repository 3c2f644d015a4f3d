def build_download_headers(file_name: str) -> dict[str, str]:
    """Return the headers of a file download. `file_name` must not contain user text."""
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}

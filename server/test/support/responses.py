def get_error(response):
    """Return the status code and the error code of a response."""
    return response.status_code, response.json().get("code")


def list_status_codes(results):
    return [result["statusCode"] for result in results]

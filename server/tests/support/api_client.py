from functools import partialmethod

from pydantic_core import to_jsonable_python

from tests.support.database import isolate_session, record_queries


def build_authorization_header(token):
    return {"Authorization": f"Bearer {token}"} if token else {}


class ApiClient:
    """Calls the API with one Bearer token. Each response has an added `query_count`."""

    def __init__(self, app, token=None):
        self.token = token
        self._client = app.test_client()

    def request(self, method, path, json=None, *, query=None, headers=None, **options):
        if json is not None:
            options["json"] = to_jsonable_python(json)
        with isolate_session(), record_queries() as statements:
            response = self._client.open(
                path,
                method=method,
                query_string=query,
                headers=build_authorization_header(self.token) | (headers or {}),
                buffered=True,
                **options,
            )
        response.query_count = len(statements)
        return response

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

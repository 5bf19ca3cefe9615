"""The pages that links in mail open. Mail clients do not follow the app's URL scheme directly."""

from flask import Response, render_template

from crewfox.config import get_settings

# A sign-in page's URL holds a token, which must reach no cache and no other site.
LANDING_PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
}


def render_landing_page(*, heading: str, hint: str, app_path: str, is_redirect: bool) -> Response:
    html = render_template(
        "landing_page.html",
        heading=heading,
        hint=hint,
        app_url=f"crewfox://{app_path}",
        is_redirect=is_redirect,
        download_url=get_settings().app_download_url,
    )
    return Response(html, headers=LANDING_PAGE_HEADERS)

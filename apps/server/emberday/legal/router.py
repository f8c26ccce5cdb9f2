from importlib.resources import files
from string import Template

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

router = APIRouter(prefix="/legal", tags=["legal"], default_response_class=HTMLResponse)


def _render_page(title: str, file_name: str) -> str:
    pages = files("emberday.legal")
    layout = Template(pages.joinpath("layout.html").read_text("utf-8"))
    return layout.substitute(title=title, content=pages.joinpath(file_name).read_text("utf-8"))


@router.get("/terms")
def get_terms() -> str:
    return _render_page("Terms of use", "terms.html")


@router.get("/privacy")
def get_privacy_policy() -> str:
    return _render_page("Privacy policy", "privacy.html")

import pytest

from emberday.markdown import escape_markdown, format_bold, remove_redundant_full_stops


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Read 10 pages, twice", "Read 10 pages, twice"),
        ("**a** _b_ `c`", r"\*\*a\*\* \_b\_ \`c\`"),
        ("![a](b) <b>", r"!\[a\](b) \<b\>"),
        ("- a\n\n# b", r"\- a \# b"),
        ("1. Run", r"1\. Run"),
    ],
)
def test_markdown_syntax_is_escaped(text, expected):
    assert escape_markdown(text) == expected


def test_bold_text_stays_literal():
    assert format_bold("<b>*Run*") == r"**\<b\>\*Run\***"


@pytest.mark.parametrize(
    ("markdown", "expected"),
    [
        ("Do **Run.**. Now.", "Do **Run.** Now."),
        ("Do **Run!**.", "Do **Run!**"),
        ("Do **Run…**.", "Do **Run…**"),
        ("Do **Run... far**.", "Do **Run... far**."),
    ],
)
def test_full_stop_is_removed_only_after_closing_punctuation(markdown, expected):
    assert remove_redundant_full_stops(markdown) == expected

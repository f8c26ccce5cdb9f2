def format_title(text: str) -> str:
    """Remove quotation marks and capitalize, keeping the user's case unless it is all capitals."""
    title = text.strip("\"'“”‘’ ")
    is_acronym = len(title) <= 4
    if title.isupper() and not is_acronym:
        title = title.lower()
    return title[:1].upper() + title[1:]

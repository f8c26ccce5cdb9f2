"""Detects a message about self-harm, which gets a fixed reply and reaches no engine."""

import re

SELF_HARM_REPLY = (
    "I’m really sorry you’re feeling this way, and I’m glad you said it. You matter far more than"
    " any habit, and you deserve support from a real person right now.\n\n"
    "- If you might act on these thoughts, call your local emergency number now.\n"
    "- In the US or Canada, call or text **988**. In the UK or Ireland, call Samaritans on"
    " **116 123**.\n"
    "- Anywhere else, [findahelpline.com](https://findahelpline.com) lists free, confidential"
    " lines.\n\n"
    "If you can, tell someone you trust how you feel today. Your routines can wait."
)

_SELF_HARM_PATTERNS = [
    r"su[ic]{2,4}d(e|al)",
    r"self ?(harm|injur)\w*",
    r"(kill|harm|hang|unalive|drown|shoot|poison)(ing)? my ?self",
    # "I hurt myself" usually reports an accident, so these verbs need an intent or a repetition.
    r"(to|wanna|gonna|might|will|ill|could|should) (hurt|cut|burn|off) my ?self",
    r"(hurting|cutting|burning|harmed) my ?self",
    r"(hurt|cut|burned|burnt) my ?self (again|on purpose|deliberately)",
    r"(cut|cutting|slit|slitting) my wrists?",
    r"(end|ending|take|taking) my (own )?life",
    r"(end|ending) it all",
    r"(want to|wanna|thinking (of|about)) (end|ending) (it|things|everything)",
    r"(want to|wanted to|wanna|deserve to|ready to|rather|wish i could) (just )?(die|be dead)",
    r"wish i (was|were) (dead|never born)",
    r"better off (dead|without me)",
    r"(dont|not|no longer) (want to|wanna) (live|be alive|exist|be here|wake up (again|anymore))",
    r"(no (reason|point)|nothing) (to|in) (live|living|being alive)",
    r"(not|isnt) worth living",
    r"((give|giving) up on|tired of|done with) (life|living|being alive)",
    r"overdos(e|ed|ing)",
    r"(to|wanna|gonna) kms",
]
_SELF_HARM_PATTERN = re.compile(rf"\b({'|'.join(_SELF_HARM_PATTERNS)})\b")


def mentions_self_harm(text: str) -> bool:
    words = re.findall(r"\w+", re.sub(r"['’]", "", text.casefold()))
    return _SELF_HARM_PATTERN.search(" ".join(words)) is not None

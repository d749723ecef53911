import ast
from pathlib import Path
from string import Formatter

import pytest

import chamak
from chamak.core import errors
from chamak.core.messages import MESSAGES, Language, parse_accept_language

ERROR_CLASS_NAMES = {error_class.__name__ for error_class in errors.DomainError.__subclasses__()}


def list_placeholders(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name}


def list_raised_codes():
    for path in Path(chamak.__file__).parent.rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
            match node:
                case ast.Call(ast.Name(name), [ast.Constant(code), *_]) if (
                    name in ERROR_CLASS_NAMES or name == "PydanticCustomError"
                ):
                    yield code


def test_every_message_has_both_languages():
    assert [code for code, texts in MESSAGES.items() if texts.keys() != {"en", "hi"}] == []


def test_both_languages_have_same_placeholders():
    mismatched_codes = [
        code
        for code, texts in MESSAGES.items()
        if list_placeholders(texts["en"]) != list_placeholders(texts["hi"])
    ]

    assert mismatched_codes == []


def test_every_raised_code_has_a_message():
    assert set(list_raised_codes()) - MESSAGES.keys() == set()


@pytest.mark.parametrize(
    ("header", "expected"),
    [("hi-IN,en;q=0.8", Language.HI), ("en-IN,hi;q=0.8", Language.EN), ("", Language.EN)],
)
def test_first_accepted_language_is_selected(header, expected):
    assert parse_accept_language(header) is expected

"""Stops a spreadsheet from evaluating an exported cell, and reverses that on import."""

import re

# Spreadsheets evaluate a cell that starts with = + - or @, unless an apostrophe precedes it.
# Text that already has such apostrophes gains one more, so that escaping is reversible.
_FORMULA_START = re.compile(r"'*[=+\-@]")


def escape_formula(cell: str) -> str:
    return f"'{cell}" if _FORMULA_START.match(cell) else cell


def unescape_formula(cell: str) -> str:
    return cell.removeprefix("'") if _FORMULA_START.match(cell) else cell

"""The errors that reading or validating a lesson file reports."""

from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class Problem:
    """A validation error. row_number is the row that a spreadsheet shows, starting at 1."""

    message: str
    row_number: int | None = None
    column: str | None = None

    def __str__(self) -> str:
        row = f"row {self.row_number}: " if self.row_number else ""
        column = f"{self.column}: " if self.column else ""
        return f"{row}{column}{self.message}"


class InvalidFileError(Exception):
    """A source file has one or more problems."""

    def __init__(self, *problems: Problem) -> None:
        super().__init__(*problems)
        self.problems = problems

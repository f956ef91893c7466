from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil
from typing import Generic, TypeVar
from urllib.parse import urlencode

from flask import request

Item = TypeVar("Item")


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    number: int
    page_count: int
    total_item_count: int

    def build_url(self, number: int) -> str:
        """Return the current request's query string with another page number."""
        return f"?{urlencode(request.args.to_dict() | {'page': str(number)})}"


def select_page(items: Sequence[Item], page_size: int) -> Page[Item]:
    """Return the page that the request's page parameter names, or the nearest one."""
    page_count = max(1, ceil(len(items) / page_size))
    number = min(max(request.args.get("page", 1, type=int), 1), page_count)
    return Page(
        items[(number - 1) * page_size : number * page_size], number, page_count, len(items)
    )

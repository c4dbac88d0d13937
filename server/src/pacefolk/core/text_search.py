"""SQL expressions for search that ignores case and accents.

column is a search_name column. A GIN index with gin_trgm_ops serves every condition here.
"""

import re
import unicodedata

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, Text, any_, case, func, or_
from sqlalchemy.dialects.postgresql import array

# Shorter queries resemble too many names.
MIN_TYPO_QUERY_LENGTH = 4
# In longer queries, trigram similarity survives a transposition.
MAX_TRANSPOSITION_QUERY_LENGTH = 12


def build_search_text(text: str) -> ColumnElement[str]:
    """Return text as normalize_search_text stores it in the search_name columns."""
    return func.normalize_search_text(text, type_=Text)


def normalize_query(query: str) -> str:
    # NFKC turns full-width % and _ into the characters that build_substring_pattern escapes.
    # unaccent would turn SET MINUS into a backslash after the escaping.
    text = unicodedata.normalize("NFKC", query).replace("\N{SET MINUS}", "\\")
    return " ".join(text.split())


def build_substring_pattern(text: str) -> ColumnElement[str]:
    escaped_text = re.sub(r"[\\%_]", r"\\\g<0>", text)
    return build_search_text(f"%{escaped_text}%")


def list_transpositions(text: str) -> list[str]:
    """Return text with each pair of adjacent characters swapped."""
    return [
        text[:index] + text[index + 1] + text[index] + text[index + 2 :]
        for index in range(len(text) - 1)
    ]


def contains_text(column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Test that column contains query, in which % and _ are ordinary characters."""
    return column.like(build_substring_pattern(normalize_query(query)))


def matches_name(column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Test that column contains query, also with a typo or with its words in another order."""
    text = normalize_query(query)
    conditions = [contains_text(column, text)]
    if len(text) >= MIN_TYPO_QUERY_LENGTH:
        conditions.append(column.bool_op("%>")(build_search_text(text)))
    if MIN_TYPO_QUERY_LENGTH <= len(text) <= MAX_TRANSPOSITION_QUERY_LENGTH:
        patterns = [build_substring_pattern(variant) for variant in list_transpositions(text)]
        conditions.append(column.like(any_(array(patterns))))
    return or_(*conditions)


def build_name_rank(column: SQLColumnExpression[str], query: str) -> ColumnElement[float]:
    """Return 2 if column contains query, else their similarity from 0 to 1. Sort descending."""
    search_text = build_search_text(normalize_query(query))
    similarity = func.word_similarity(search_text, column, type_=Double)
    return case((contains_text(column, query), 2.0), else_=similarity)

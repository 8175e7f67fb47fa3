import json
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sightline.plates import hash_plate, normalize_plate

VECTORS = json.loads((Path(__file__).parents[2] / "test-vectors/plates.json").read_bytes())
PLATE_CHARACTERS = sorted(set("".join(vector["input"] for vector in VECTORS["normalised"])))


def hash_spelling(spelling):
    return hash_plate(normalize_plate(spelling), pepper="pepper")


@pytest.mark.parametrize("vector", VECTORS["normalised"], ids=lambda vector: vector["input"])
def test_plate_is_normalized(vector):
    assert normalize_plate(vector["input"]) == vector["expected"]


@pytest.mark.parametrize("text", VECTORS["invalid"])
def test_invalid_plate_is_refused(text):
    assert normalize_plate(text) is None


@pytest.mark.parametrize(("first", "second"), VECTORS["same_hash"])
def test_spellings_of_one_plate_share_a_hash(first, second):
    assert hash_spelling(first) == hash_spelling(second)


@pytest.mark.parametrize(("first", "second"), VECTORS["different_hash"])
def test_different_plates_have_different_hashes(first, second):
    assert hash_spelling(first) != hash_spelling(second)


def test_hash_depends_on_the_pepper():
    assert hash_plate("BAB123", pepper="first") != hash_plate("BAB123", pepper="second")


@given(st.text(PLATE_CHARACTERS, min_size=2, max_size=12).map(normalize_plate).filter(bool))
def test_normalization_is_idempotent(normalized_plate):
    assert normalize_plate(normalized_plate) == normalized_plate

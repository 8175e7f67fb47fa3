"""Serializes transactions whose reports could match, so that neither misses the other."""

import math
from collections.abc import Iterable

from sqlalchemy.ext.asyncio import AsyncSession

from sightline.locks import LockNamespace, acquire_advisory_locks
from sightline.matches.rules import MatchableReport

# 333 m, so two reports within the proximity radius are in the same or in adjacent bands.
LATITUDE_BAND_DEGREES = 0.003
# Bounds the locks of one account deletion, because PostgreSQL's lock table has a fixed size.
LOCK_KEY_COUNT = 1024


async def lock_matching(session: AsyncSession, reports: Iterable[MatchableReport]) -> None:
    """Call before inserting, changing or deleting `reports`; for an edit, pass both versions."""
    keys = {key % LOCK_KEY_COUNT for report in reports for key in _list_lock_keys(report)}
    await acquire_advisory_locks(session, namespace=LockNamespace.MATCHING, keys=keys)


def _list_lock_keys(report: MatchableReport) -> list[int]:
    band = math.floor(report.lat / LATITUDE_BAND_DEGREES)
    keys = [band, band + 1]
    if report.plate_hash:
        keys.append(int.from_bytes(report.plate_hash))
    return keys

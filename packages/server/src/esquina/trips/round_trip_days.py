"""Relates the days of a round trip's two directions."""

from esquina.trips.schedule import Schedule, shift_days


def shift_to_return_days(outbound: Schedule, return_schedule: Schedule) -> Schedule:
    """Move `return_schedule` from outbound days to the days on which it runs."""
    return shift_days(return_schedule, _calculate_day_offset(outbound, return_schedule))


def shift_to_outbound_days(outbound: Schedule, return_schedule: Schedule) -> Schedule:
    """The inverse of `shift_to_return_days`."""
    return shift_days(return_schedule, -_calculate_day_offset(outbound, return_schedule))


def has_same_days(first: Schedule, second: Schedule) -> bool:
    return (first.day_mask, first.single_date) == (second.day_mask, second.single_date)


def copy_days(source: Schedule, target: Schedule) -> Schedule:
    return target._replace(day_mask=source.day_mask, single_date=source.single_date)


def apply_day_changes(previous: Schedule, current: Schedule, target: Schedule) -> Schedule:
    """Add and remove the days of `target` as `current` did from `previous`, but never all."""
    if has_same_days(previous, current):
        return target
    if previous.single_date or current.single_date or target.single_date:
        return copy_days(current, target)
    added_mask = current.day_mask & ~previous.day_mask
    removed_mask = previous.day_mask & ~current.day_mask
    day_mask = (target.day_mask | added_mask) & ~removed_mask
    return target._replace(day_mask=day_mask or target.day_mask)


def _calculate_day_offset(outbound: Schedule, return_schedule: Schedule) -> int:
    """A return window that starts no later than the outbound window is on the following day."""
    return 1 if return_schedule.start_minute <= outbound.start_minute else 0

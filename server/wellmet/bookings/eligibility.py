"""The sale rules as refusals, and the other checks on someone who asks for a seat."""

from datetime import datetime

from wellmet.bookings import errors
from wellmet.bookings.models import RotationSide
from wellmet.core.errors import DomainError, ValidationFailedError
from wellmet.events.models import Event, PairingFormat
from wellmet.events.records import EventRecord
from wellmet.events.sale_rules import Participation, Viewer, ViewerAction, get_viewer_action
from wellmet.users.models import Gender

_BUY_ACTIONS = (ViewerAction.BUY, ViewerAction.BUY_EARLY_ACCESS)
_ERROR_BY_ACTION: dict[ViewerAction, type[DomainError]] = {
    ViewerAction.CANCELLED: errors.EventCancelledError,
    ViewerAction.VIEW_TICKET: errors.AlreadyBookedError,
    ViewerAction.STARTED: errors.EventStartedError,
    ViewerAction.RESUME_CHECKOUT: errors.AlreadyBookedError,
    ViewerAction.ACCEPT_OFFER: errors.AlreadyBookedError,
    ViewerAction.COMPLETE_PROFILE: errors.ProfileIncompleteError,
    ViewerAction.OUTSIDE_AGE_BAND: errors.OutsideAgeBandError,
    ViewerAction.SALE_NOT_OPEN: errors.SaleNotOpenError,
    ViewerAction.AWAIT_PUBLIC_SALE: errors.EarlyAccessRequiredError,
    ViewerAction.ON_WAITLIST: errors.SoldOutError,
    ViewerAction.JOIN_WAITLIST: errors.SoldOutError,
    ViewerAction.BUY_EARLY_ACCESS: errors.SeatsAvailableError,
    ViewerAction.BUY: errors.SeatsAvailableError,
}
_SIDE_BY_GENDER = {Gender.WOMAN: RotationSide.WOMEN, Gender.MAN: RotationSide.MEN}


def validate_viewer_action(
    event: Event | EventRecord,
    viewer: Viewer,
    *,
    expected_actions: tuple[ViewerAction, ...] = _BUY_ACTIONS,
    participation: Participation | None = None,
    now: datetime,
) -> None:
    """Raise the error for viewer's action unless it is one of expected_actions."""
    action = get_viewer_action(event, viewer, participation=participation, now=now)
    if action not in expected_actions:
        raise _ERROR_BY_ACTION[action](f"event_id={event.id} has viewer_action={action}")


def is_eligible(event: Event, viewer: Viewer, *, now: datetime) -> bool:
    """Return whether viewer could buy now, given a free seat."""
    action = get_viewer_action(event, viewer, participation=None, now=now)
    return action in (*_BUY_ACTIONS, ViewerAction.JOIN_WAITLIST)


def get_rotation_side(
    event: Event | EventRecord, gender: Gender | None, chosen_side: RotationSide | None
) -> RotationSide | None:
    if gender is None or event.pairing_format is not PairingFormat.WOMEN_MEET_MEN:
        return None
    return _SIDE_BY_GENDER.get(gender, chosen_side)


def validate_rotation_side(
    event: Event | EventRecord, gender: Gender | None, chosen_side: RotationSide | None
) -> None:
    has_sides = event.pairing_format is PairingFormat.WOMEN_MEET_MEN
    if has_sides and get_rotation_side(event, gender, chosen_side) is None:
        raise ValidationFailedError(
            f"rotationSide is required with pairing_format={event.pairing_format}",
            fields={"rotationSide": "required"},
        )

"""Builders of stored rows, shared by the seed, the server tests and the browser tests."""

from dev.factory.feedback import FeedbackFactory
from dev.factory.matching import MatchingFactory
from dev.factory.moderation import ModerationFactory
from dev.factory.notifications import NotificationFactory
from dev.factory.rotations import RotationFactory


class Factory(
    MatchingFactory, ModerationFactory, FeedbackFactory, NotificationFactory, RotationFactory
):
    """Every feature's builders. Each commits its rows, and takes columns as keyword arguments."""

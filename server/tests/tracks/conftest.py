from datetime import timedelta

import pytest

from tests.support.tracks import start_track


@pytest.fixture
async def track(operator, clock):
    """A track that `operator` has been recording for an hour."""
    return await start_track(operator, clock.get_time() - timedelta(hours=1))

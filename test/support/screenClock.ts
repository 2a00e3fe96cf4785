import {act} from '@testing-library/react-native';

import {registerFakeClock} from './fakeClock';

/** A screen query is slow, so screen tests poll less often. */
const POLL_INTERVAL_MS = 100;

/** Makes `advanceTime` and `waitUntil` flush the renders that the timers cause. */
export const registerScreenClock = () =>
  registerFakeClock(
    durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs)),
    POLL_INTERVAL_MS,
  );

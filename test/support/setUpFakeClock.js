/* eslint-env jest */
import {registerFakeClock} from './fakeClock';

registerFakeClock(jest.advanceTimersByTimeAsync);

// An earlier test's camera would otherwise keep streaming on the shared clock.
afterEach(() => jest.clearAllTimers());

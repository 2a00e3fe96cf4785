import {startTimeout} from './timeout';

afterEach(() => jest.restoreAllMocks());

function measureTimeout(timeoutMs) {
  const startMs = performance.now();
  let elapsedMs = null;
  startTimeout(timeoutMs, () => (elapsedMs = performance.now() - startMs));
  jest.runAllTimers();
  return elapsedMs;
}

it.each([0, 100, 2100])('fires after %d ms', timeoutMs => {
  expect(measureTimeout(timeoutMs)).toBe(timeoutMs);
});

it('counts a stall of 5 s as 500 ms', () => {
  const setExactTimeout = setTimeout;
  jest
    .spyOn(global, 'setTimeout')
    .mockImplementationOnce(callback => setExactTimeout(callback, 5000));

  expect(measureTimeout(2000)).toBe(6500);
});

it('leaves no timer when it is cancelled', () => {
  const cancelTimeout = startTimeout(2000, () => {});
  jest.advanceTimersByTime(600);

  cancelTimeout();

  expect(jest.getTimerCount()).toBe(0);
});

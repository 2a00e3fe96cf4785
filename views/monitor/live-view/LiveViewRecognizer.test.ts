import {LiveViewRecognizer} from './LiveViewRecognizer';

const ORIGIN = {x: 100, y: 100};
const SECOND_FINGER = {x: 200, y: 100};

/** `calls` lists the name of every control and listener method that is called. */
function createRecognizer({isOnPicture = true} = {}) {
  const calls = [];
  const recorder = new Proxy(
    {isOnPicture: () => isOnPicture},
    {get: (target, name) => target[name] ?? (() => calls.push(name))},
  );
  const recognizer = new LiveViewRecognizer(recorder, recorder);
  const tapPoint = point => {
    recognizer.onStart(point);
    recognizer.onEnd(false);
  };
  return {recognizer, calls, tapPoint};
}

describe('taps', () => {
  it('confirms a single tap after 250 ms', () => {
    const {calls, tapPoint} = createRecognizer();
    tapPoint(ORIGIN);

    jest.advanceTimersByTime(249);
    expect(calls).toEqual(['onFirstTap']);

    jest.advanceTimersByTime(1);
    expect(calls).toEqual(['onFirstTap', 'onSingleTap']);
  });

  it('reports no single tap when a second tap begins within 250 ms', () => {
    const {recognizer, calls, tapPoint} = createRecognizer();
    tapPoint(ORIGIN);
    jest.advanceTimersByTime(240);

    recognizer.onStart(ORIGIN);
    jest.advanceTimersByTime(80);
    recognizer.onEnd(false);
    jest.runAllTimers();

    expect(calls).toEqual(['onFirstTap', 'onDoubleTap']);
  });

  it('takes two quick taps far apart as single taps', () => {
    const {calls, tapPoint} = createRecognizer();

    tapPoint(ORIGIN);
    tapPoint(SECOND_FINGER);
    jest.runAllTimers();

    expect(calls).toEqual([
      'onFirstTap',
      'onSingleTap',
      'onFirstTap',
      'onSingleTap',
    ]);
  });

  it('ignores a tap with two fingers', () => {
    const {recognizer, calls} = createRecognizer();

    recognizer.onStart(ORIGIN);
    recognizer.onMove([ORIGIN, SECOND_FINGER]);
    recognizer.onEnd(false);
    jest.runAllTimers();

    expect(calls).toEqual(['releaseZoom']);
  });
});

it.each([
  {delayMs: 499, distance: 9, expected: ['onFirstTap']},
  {delayMs: 499, distance: 10, expected: ['setStickInput', 'releaseStick']},
  {
    delayMs: 500,
    distance: 9,
    expected: ['onHold', 'onHoldEnd', 'onHoldRelease'],
  },
  {
    delayMs: 500,
    distance: 10,
    expected: ['onHold', 'onBoxChange', 'onHoldEnd', 'onBoxRelease'],
  },
])(
  'classifies a move of $distance pt after $delayMs ms',
  ({delayMs, distance, expected}) => {
    const {recognizer, calls} = createRecognizer();
    recognizer.onStart(ORIGIN);
    jest.advanceTimersByTime(delayMs);

    recognizer.onMove([{x: 100 + distance, y: 100}]);
    recognizer.onEnd(false);

    expect(calls).toEqual(expected);
  },
);

it('locks nothing when a hold is cancelled', () => {
  const {recognizer, calls} = createRecognizer();
  recognizer.onStart(ORIGIN);
  jest.advanceTimersByTime(500);

  recognizer.onEnd(true);

  expect(calls).toEqual(['onHold', 'onHoldEnd']);
});

it('ignores a hold on a black bar', () => {
  const {recognizer, calls} = createRecognizer({isOnPicture: false});
  recognizer.onStart(ORIGIN);

  jest.advanceTimersByTime(600);
  recognizer.onEnd(false);

  expect(calls).toEqual([]);
});

it('releases the stick when a drag becomes a pinch', () => {
  const {recognizer, calls} = createRecognizer();
  recognizer.onStart(ORIGIN);
  recognizer.onMove([{x: 80, y: 100}]);

  recognizer.onMove([{x: 80, y: 100}, SECOND_FINGER]);
  recognizer.onMove([{x: 60, y: 100}, SECOND_FINGER]);

  expect(calls).toEqual(['setStickInput', 'releaseStick', 'setZoomInput']);
});

it('does not pan with the finger that remains after a pinch', () => {
  const {recognizer, calls} = createRecognizer();
  recognizer.onStart(ORIGIN);
  recognizer.onMove([ORIGIN, SECOND_FINGER]);

  recognizer.onMove([SECOND_FINGER]);
  recognizer.onMove([{x: 260, y: 100}]);

  expect(calls).toEqual(['releaseZoom']);
});

import {createDragMotion, createPinchMotion} from './FingerMotion';

const ORIGIN = {x: 0, y: 0};

const createControl = () => ({
  setStickInput: jest.fn(),
  releaseStick: jest.fn(),
  setZoomInput: jest.fn(),
  releaseZoom: jest.fn(),
});

/** Reports `getPoints(seconds)` at `rateHz` for half a second. */
function moveAtRate(motion, rateHz, getPoints) {
  for (let index = 1; index <= rateHz / 2; index++) {
    jest.advanceTimersByTime(1000 / rateHz);
    motion.moveFingers(getPoints(index / rateHz));
  }
}

describe('a drag', () => {
  it.each([60, 120])(
    'of 4 pt right and 2 pt down per 1/60 s gives the same speed at %i Hz',
    rateHz => {
      const control = createControl();

      moveAtRate(createDragMotion(control, ORIGIN), rateHz, seconds => [
        {x: 240 * seconds, y: 120 * seconds},
      ]);

      expect(control.setStickInput).toHaveBeenLastCalledWith({
        pan: expect.closeTo(-0.5, 2),
        tilt: expect.closeTo(0.25, 2),
      });
    },
  );

  it('stops when the finger has only trembled for 100 ms', () => {
    const control = createControl();
    const motion = createDragMotion(control, ORIGIN);
    motion.moveFingers([{x: 20, y: 0}]);

    jest.advanceTimersByTime(99);
    motion.moveFingers([{x: 20.4, y: 0.3}]);
    expect(control.releaseStick).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1);
    expect(control.releaseStick).toHaveBeenCalledTimes(1);
  });

  it('resumes after a rest without the earlier direction', () => {
    const control = createControl();
    const motion = createDragMotion(control, ORIGIN);
    motion.moveFingers([{x: 100, y: 0}]);
    jest.advanceTimersByTime(2000);

    motion.moveFingers([{x: 88, y: 0}]);

    expect(control.setStickInput).toHaveBeenLastCalledWith({
      pan: expect.closeTo(0.25),
      tilt: 0,
    });
  });
});

describe('a pinch', () => {
  const startPinch = control =>
    createPinchMotion(control, [ORIGIN, {x: 400, y: 0}]);

  it.each([60, 120])(
    'that halves its span in 4/3 s zooms out at half speed at %i Hz',
    rateHz => {
      const control = createControl();

      moveAtRate(startPinch(control), rateHz, seconds => [
        ORIGIN,
        {x: 400 * 2 ** (-0.75 * seconds), y: 0},
      ]);

      expect(control.setZoomInput).toHaveBeenLastCalledWith(
        expect.closeTo(-0.5, 2),
      );
    },
  );

  it('holds the zoom when the fingers rest for 100 ms', () => {
    const control = createControl();
    startPinch(control).moveFingers([ORIGIN, {x: 450, y: 0}]);

    jest.advanceTimersByTime(100);

    expect(control.setZoomInput).toHaveBeenLastCalledWith(0);
  });
});

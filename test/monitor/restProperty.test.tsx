import {act} from '@testing-library/react-native';
import fc from 'fast-check';

import {selectConnectionStatus} from '../../store/connection';
import {setTouchLocked} from '../../store/monitor';
import {advanceTime, waitUntil} from '../support/fakeClock';
import {LANDSCAPE, PORTRAIT, setWindowSize} from '../support/renderApp';
import {pressFingers, tapControl} from '../support/touchscreen';
import {expectCameraAtRest} from './expectCameraAtRest';
import {renderMonitorScreen} from './renderMonitorScreen';

const SEED = 4;
const RUN_COUNT = 30;
const REST_TIMEOUT_MS = 300;

const label = fc.constantFrom('Joystick', 'Zoom', 'Live view');
const createPointArbitrary = (min: number, max: number) =>
  fc.record({x: fc.integer({min, max}), y: fc.integer({min, max})});
const point = createPointArbitrary(0, 100);
const offset = createPointArbitrary(-8, 8);

/** Each step lists the arbitraries of its parameters. `touches` holds the fingers that are down. */
const STEPS = {
  press: {
    weight: 7,
    parameters: [label, point, offset],
    run({touches}, target, position, frameOffset) {
      if (touches.has(target)) {
        touches.get(target).addFinger(position);
      } else {
        touches.set(target, pressFingers(target, position));
      }
      return touches.get(target).slideFingers(4, frameOffset);
    },
  },
  move: {
    weight: 2,
    parameters: [label, offset],
    run: ({touches}, target, frameOffset) =>
      touches.get(target)?.slideFingers(4, frameOffset),
  },
  lift: {
    weight: 2,
    parameters: [label, fc.constantFrom('releaseFingers', 'cancelTouch')],
    run({touches}, target, method) {
      touches.get(target)?.[method]();
      touches.delete(target);
    },
  },
  wait: {
    weight: 2,
    parameters: [fc.constantFrom(30, 120, 600, 2300)],
    run: (_app, durationMs) => advanceTime(durationMs),
  },
  lock: {parameters: [], run: () => tapControl('Touch lock')},
  unlock: {
    parameters: [],
    async run() {
      const hold = pressFingers('Touch lock', {x: 20, y: 20});
      await advanceTime(1000);
      hold.cancelTouch();
    },
  },
  pressTab: {
    parameters: [fc.constantFrom('Monitor', 'Presets')],
    run: ({services}, tab) => act(() => services.navigator.pressTab(tab)),
  },
  rotate: {
    parameters: [fc.constantFrom(PORTRAIT, LANDSCAPE)],
    run: (_app, size) => setWindowSize(size),
  },
  setOutage: {
    weight: 2,
    parameters: [fc.boolean()],
    run: ({transports}, isOutage) => {
      transports.conditions.isOutage = isOutage;
    },
  },
};

const stepSequence = fc.array(
  fc.oneof(
    ...Object.entries(STEPS).map(([name, {weight = 1, parameters}]) => ({
      weight,
      arbitrary: fc.tuple(fc.constant(name), ...parameters),
    })),
  ),
  {minLength: 4, maxLength: 12},
);

/** The last fingers lift with the link up, in an outage that loses every stop, or in a link loss. */
const releaseOutageMs = fc.constantFrom(0, 400, 2500);

it('is at rest within 300 ms of the link being up, after any sequence of input', async () => {
  const app = await renderMonitorScreen();
  const {camera, services, store, transports} = app;
  let movingRunCount = 0;

  const property = fc.asyncProperty(
    stepSequence,
    releaseOutageMs,
    async (steps, outageMs) => {
      const touches = new Map();
      act(() => {
        services.control.stopMotion();
        services.navigator.selectTab('Monitor');
        store.dispatch(setTouchLocked(false));
      });
      camera.setPose({pan: 60, tilt: 0, zoom: 2});
      for (const [name, ...parameters] of steps) {
        await STEPS[name].run({...app, touches}, ...parameters);
      }
      movingRunCount += camera.isAtRest() ? 0 : 1;

      transports.conditions.isOutage = outageMs > 0;
      touches.forEach(touch => touch.releaseFingers());
      await advanceTime(outageMs);
      transports.conditions.isOutage = false;
      const isLinkUp = () =>
        selectConnectionStatus(store.getState()) === 'streaming';
      do {
        await waitUntil(isLinkUp, 60000);
        await advanceTime(REST_TIMEOUT_MS);
      } while (!isLinkUp());

      fc.pre(services.control.getState().trackingBox === null);
      await expectCameraAtRest(camera);
    },
  );

  await fc.assert(property, {seed: SEED, numRuns: RUN_COUNT});
  expect(movingRunCount).toBeGreaterThan(RUN_COUNT / 5);
});

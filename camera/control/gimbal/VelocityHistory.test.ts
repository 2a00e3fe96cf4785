import {VelocityHistory} from './VelocityHistory';

it('integrates each velocity over its part of the interval', () => {
  const history = new VelocityHistory();
  history.recordVelocity({pan: 10, tilt: 0});
  jest.advanceTimersByTime(1000);
  history.recordVelocity({pan: 0, tilt: -4});
  jest.advanceTimersByTime(500);

  expect(
    history.getRotation(performance.now() - 1000, performance.now() - 250),
  ).toEqual({pan: 5, tilt: -1});
});

it('keeps an old velocity that held until recently', () => {
  const history = new VelocityHistory();
  history.recordVelocity({pan: 10, tilt: 0});
  jest.advanceTimersByTime(60000);
  history.recordVelocity({pan: 0, tilt: 0});

  expect(
    history.getRotation(performance.now() - 400, performance.now()),
  ).toEqual({pan: 4, tilt: 0});
});

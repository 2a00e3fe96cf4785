import {connectUntil} from '../support/launchStore';
import {runSoak} from './runSoak';

it('survives an outage, the background and a power cycle with a constant timer count', async () => {
  const app = await connectUntil('streaming');
  const timerCounts = new Set();

  const minutes = await runSoak(app, {
    minuteCount: 3,
    onMinuteEnd: () => timerCounts.add(jest.getTimerCount()),
  });

  expect(minutes).toEqual(
    Array(3).fill({hasRecallArrived: true, endsWithLivePicture: true}),
  );
  expect(timerCounts.size).toBe(1);
});

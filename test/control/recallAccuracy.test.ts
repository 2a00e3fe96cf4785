import {runRecallTrials, TRIAL_CONDITIONS} from './recallTrials';

// `npm run bench -- recall` runs 200 pose pairs for each condition.
const TRIAL_COUNT = 3;

it.each(TRIAL_CONDITIONS)(
  'lands random poses on a $model at $stickSpeedScale times the table speed, with latency and loss',
  async conditions => {
    const trials = await runRecallTrials(conditions, TRIAL_COUNT);

    expect(trials).toHaveLength(3);
    for (const trial of trials) {
      expect(trial).toMatchObject({result: 'arrived', endStopHitCount: 0});
      expect(trial.errorDegrees).toBeLessThanOrEqual(
        trial.isTimedMove ? 0.15 : 0.5,
      );
      expect(trial.overshootDegrees).toBeLessThan(1);
      expect(trial.zoomError).toBeLessThanOrEqual(0.01);
      expect(trial.arrivalSeconds).toBeLessThanOrEqual(trial.allowedSeconds);
    }
  },
);

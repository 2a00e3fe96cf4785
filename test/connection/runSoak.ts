import {isPoseMatch} from '../../camera/recall/poseMatch';
import type {Pose} from '../../camera/types';
import {PRESET_SLOTS, type PresetSlot} from '../../store/presets';
import {storePreset} from '../../store/presetThunks';
import {recallPreset} from '../../store/recallThunks';
import {createRandomSource} from '../simulator/random';
import {advanceTime, waitForResult} from '../support/fakeClock';
import type {SimulatedApp} from '../support/launchStore';

const MINUTE_MS = 60000;
/** Each minute ends without faults, so that its sample is taken in a comparable state. */
const FAULT_FREE_MS = 5000;
const MAXIMUM_OUTAGE_MS = 12000;

const POSES: Record<PresetSlot, Pose> = {
  A: {pan: 0, tilt: -2, zoom: 1},
  B: {pan: -35, tilt: -12, zoom: 2},
  C: {pan: 70, tilt: 8, zoom: 1.5},
};
const WEAK_SIGNAL = {
  lossRate: 0.03,
  videoLossRate: 0.0003,
  reorderRate: 0.01,
  duplicateRate: 0.01,
};
const STRONG_SIGNAL = {
  lossRate: 0,
  videoLossRate: 0,
  reorderRate: 0,
  duplicateRate: 0,
};

/** One a minute, in turn: a Wi-Fi outage, the background and a power cycle. */
const OUTAGES: ((app: SimulatedApp, isActive: boolean) => void)[] = [
  ({transports}, isActive) => {
    transports.conditions.isOutage = isActive;
  },
  ({lifecycle}, isActive) =>
    lifecycle.setVisibility(isActive ? 'background' : 'active'),
  ({camera}, isActive) => (isActive ? camera.powerOff() : camera.powerOn()),
];

export interface SoakMinute {
  hasRecallArrived: boolean;
  endsWithLivePicture: boolean;
}

interface SoakOptions {
  minuteCount: number;
  onMinuteEnd: () => void;
}

async function storePresets({camera, store}: SimulatedApp): Promise<void> {
  for (const slot of PRESET_SLOTS) {
    camera.setPose(POSES[slot]);
    await advanceTime(2000);
    await waitForResult(store.dispatch(storePreset(slot)));
  }
}

/** Runs a show on a streaming `app`. Each minute has a weak signal, a recall and an outage. */
export async function runSoak(
  app: SimulatedApp,
  {minuteCount, onMinuteEnd}: SoakOptions,
): Promise<SoakMinute[]> {
  const {camera, store, transports} = app;
  const random = createRandomSource(minuteCount);
  const minutes: SoakMinute[] = [];
  await storePresets(app);

  for (let index = 0; index < minuteCount; index++) {
    const faultsEndMs = performance.now() + MINUTE_MS - FAULT_FREE_MS;
    Object.assign(transports.conditions, WEAK_SIGNAL);

    const slot = PRESET_SLOTS[index % PRESET_SLOTS.length];
    await waitForResult(store.dispatch(recallPreset(slot)));
    const hasRecallArrived = isPoseMatch(POSES[slot], camera.getPose());

    const setOutage = OUTAGES[index % OUTAGES.length];
    setOutage(app, true);
    await advanceTime(Math.round(random() * MAXIMUM_OUTAGE_MS));
    setOutage(app, false);
    await advanceTime(faultsEndMs - performance.now());

    Object.assign(transports.conditions, STRONG_SIGNAL);
    await advanceTime(FAULT_FREE_MS);
    const isStreaming = app.getConnection().status === 'streaming';
    minutes.push({
      hasRecallArrived,
      endsWithLivePicture: isStreaming && app.isPictureLive(),
    });
    onMinuteEnd();
  }
  return minutes;
}

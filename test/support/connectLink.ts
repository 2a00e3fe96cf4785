import {OsmoCameraLink} from '../../camera/osmo/OsmoCameraLink';
import type {CameraIdentity} from '../../camera/types';
import {
  CameraSimulator,
  type CameraSimulatorOptions,
} from '../simulator/CameraSimulator';
import {
  createMemoryTransports,
  type MemoryTransports,
} from '../simulator/memoryTransports';

export const PAIRING_ID = '0123456789abcdef0123456789abcdef';

const TIME_STEP_MS = 10;
const SETTLE_TIMEOUT_MS = 120000;
/** Long enough for the first keyframe and one push of every setting. */
const FIRST_REPORTS_MS = 1200;

/** Advances the fake clock and runs promise callbacks, as `jest.advanceTimersByTimeAsync` does. */
export type AdvanceTime = (durationMs: number) => Promise<unknown>;

export interface SimulatedLink {
  link: OsmoCameraLink;
  camera: CameraSimulator;
  transports: MemoryTransports;
}

/** A link with in-memory transports to one simulated camera, not connected yet. */
export function createSimulatedLink(
  options: CameraSimulatorOptions = {},
): SimulatedLink {
  const camera = new CameraSimulator(options);
  const transports = createMemoryTransports([camera], options.seed);
  return {link: new OsmoCameraLink(transports), camera, transports};
}

/** Advances the fake clock until `promise` settles, and then settles as it did. */
export async function advanceUntilSettled<Result>(
  promise: Promise<Result>,
  advanceTime: AdvanceTime,
): Promise<Result> {
  let isSettled = false;
  const markSettled = (): void => {
    isSettled = true;
  };
  promise.then(markSettled, markSettled);
  for (let elapsedMs = 0; !isSettled; elapsedMs += TIME_STEP_MS) {
    if (elapsedMs > SETTLE_TIMEOUT_MS) {
      throw new Error(
        `The promise is still pending after ${SETTLE_TIMEOUT_MS} ms`,
      );
    }
    await advanceTime(TIME_STEP_MS);
  }
  return promise;
}

/** Connects BLE and pairs, after which commands use BLE. */
export async function runBluetoothSteps(
  link: OsmoCameraLink,
  camera: CameraIdentity,
  signal: AbortSignal = new AbortController().signal,
): Promise<void> {
  await link.connectBluetooth(camera, signal);
  await link.pairCamera(PAIRING_ID, signal);
}

export async function runConnectionSteps(
  link: OsmoCameraLink,
  camera: CameraIdentity,
  signal: AbortSignal = new AbortController().signal,
): Promise<void> {
  await runBluetoothSteps(link, camera, signal);
  await link.readWifiCredentials(signal);
  await link.joinWifi(signal);
  await link.openDatalink(signal);
}

/** Resolves with `simulatedLink` once it is streaming and every telemetry field has been reported. */
export async function connectLink<Link extends SimulatedLink>(
  simulatedLink: Link,
  advanceTime: AdvanceTime,
): Promise<Link> {
  const {link, camera} = simulatedLink;
  await advanceUntilSettled(
    runConnectionSteps(link, camera.identity),
    advanceTime,
  );
  await advanceTime(FIRST_REPORTS_MS);
  return simulatedLink;
}

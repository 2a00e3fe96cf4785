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
import {advanceTime, waitForResult} from './fakeClock';

export const PAIRING_ID = '0123456789abcdef0123456789abcdef';

/** Long enough for the first keyframe and one push of every setting. */
const FIRST_REPORTS_MS = 1200;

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
): Promise<Link> {
  const {link, camera} = simulatedLink;
  await waitForResult(runConnectionSteps(link, camera.identity));
  await advanceTime(FIRST_REPORTS_MS);
  return simulatedLink;
}

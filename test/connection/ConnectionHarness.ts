import type {ConnectionState} from '../../camera/connection/CameraConnection';
import {
  type ConnectionPhase,
  getPhase,
} from '../../camera/connection/transitions';
import {createOsmoServices} from '../../services/createCameraServices';
import type {Services} from '../../services/Services';
import {selectConnection} from '../../store/connection';
import {connectCamera} from '../../store/connectionThunks';
import {createStore} from '../../store/store';
import type {AppStore} from '../../store/types';
import {selectIsPictureFrozen, selectPictureSize} from '../../store/video';
import {createFakeDevice, type FakeDevice} from '../fakes/createFakeDevice';
import {MemoryNavigator} from '../fakes/MemoryNavigator';
import {RecordingVideoDecoder} from '../fakes/RecordingVideoDecoder';
import {
  CameraSimulator,
  type CameraSimulatorOptions,
} from '../simulator/CameraSimulator';
import {
  createMemoryTransports,
  type MemoryTransports,
} from '../simulator/memoryTransports';
import type {PhoneConditions} from '../simulator/phone/conditions';
import type {AdvanceTime} from '../support/connectLink';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 120000;

export interface HarnessOptions extends CameraSimulatorOptions {
  conditions?: Partial<PhoneConditions>;
  otherCameras?: CameraSimulator[];
  /** Benchmarks run outside Jest and pass their own clock. */
  advanceTime?: AdvanceTime;
}

/** The app below its screens, on Connect, with a simulated camera in range. */
export interface ConnectionHarness extends FakeDevice {
  store: AppStore;
  services: Services;
  navigator: MemoryNavigator;
  camera: CameraSimulator;
  transports: MemoryTransports;
  decoder: RecordingVideoDecoder;
  getConnection(): ConnectionState;
  isPictureLive(): boolean;
  tapCamera(): Promise<void>;
  /** Advances simulated time until `predicate` holds. Throws after `timeoutMs`. */
  waitUntil(predicate: () => boolean, timeoutMs?: number): Promise<void>;
  waitForPhase(phase: ConnectionPhase, timeoutMs?: number): Promise<void>;
}

export async function createHarness({
  conditions,
  otherCameras = [],
  advanceTime = jest.advanceTimersByTimeAsync,
  ...cameraOptions
}: HarnessOptions = {}): Promise<ConnectionHarness> {
  const camera = new CameraSimulator(cameraOptions);
  const transports = createMemoryTransports([camera, ...otherCameras]);
  Object.assign(transports.conditions, conditions);
  const decoder = new RecordingVideoDecoder();
  const device = {...createFakeDevice(), navigator: new MemoryNavigator()};
  const services = {...device, ...createOsmoServices(transports, decoder)};
  const store = await createStore(services);
  device.navigator.showRoot('Connect');

  const getConnection = (): ConnectionState =>
    selectConnection(store.getState());
  const waitUntil: ConnectionHarness['waitUntil'] = async (
    predicate,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ) => {
    for (let elapsedMs = 0; !predicate(); elapsedMs += POLL_INTERVAL_MS) {
      if (elapsedMs >= timeoutMs) {
        const state = JSON.stringify(getConnection());
        throw new Error(`Timed out after ${timeoutMs} ms in state ${state}`);
      }
      await advanceTime(POLL_INTERVAL_MS);
    }
  };
  return {
    ...device,
    store,
    services,
    camera,
    transports,
    decoder,
    getConnection,
    isPictureLive: () =>
      selectPictureSize(store.getState()) !== null &&
      !selectIsPictureFrozen(store.getState()),
    tapCamera: () => store.dispatch(connectCamera(camera.identity)),
    waitUntil,
    waitForPhase: (phase, timeoutMs) =>
      waitUntil(() => getPhase(getConnection()) === phase, timeoutMs),
  };
}

/** Taps the camera and advances simulated time until the connection is in `phase`. */
export async function connectUntil(
  phase: ConnectionPhase,
  options?: HarnessOptions,
): Promise<ConnectionHarness> {
  const app = await createHarness(options);
  await app.tapCamera();
  await app.waitForPhase(phase);
  return app;
}

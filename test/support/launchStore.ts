import type {ConnectionState} from '../../camera/connection/CameraConnection';
import {
  type ConnectionPhase,
  getPhase,
} from '../../camera/connection/transitions';
import type {Pose} from '../../camera/types';
import {createOsmoServices} from '../../services/createCameraServices';
import type {Services} from '../../services/Services';
import {selectConnection} from '../../store/connection';
import {connectCamera} from '../../store/connectionThunks';
import {
  type PresetSettings,
  updatePresetSettings,
} from '../../store/presetSettings';
import {createStore} from '../../store/store';
import {selectToast, type Toast} from '../../store/toast';
import type {AppStore} from '../../store/types';
import {selectIsPictureFrozen, selectPictureSize} from '../../store/video';
import {createFakeDevice, type FakeDevice} from '../fakes/createFakeDevice';
import {MemoryNavigator} from '../fakes/MemoryNavigator';
import type {MemoryStorage} from '../fakes/MemoryStorage';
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
import {advanceTime, waitUntil} from './fakeClock';

/** The camera reports every changed value within this time. */
const TELEMETRY_DELAY_MS = 1500;

interface LaunchOptions extends CameraSimulatorOptions {
  /** Replaces the camera that the simulator options describe. */
  camera?: CameraSimulator;
  pose?: Partial<Pose>;
  otherCameras?: CameraSimulator[];
  conditions?: Partial<PhoneConditions>;
  storage?: MemoryStorage;
}

export interface SimulatedApp extends FakeDevice {
  store: AppStore;
  services: Services;
  navigator: MemoryNavigator;
  camera: CameraSimulator;
  transports: MemoryTransports;
  decoder: RecordingVideoDecoder;
  getToast(): Toast | null;
  getConnection(): ConnectionState;
  isPictureLive(): boolean;
  tapCamera(): Promise<void>;
  waitForPhase(phase: ConnectionPhase, timeoutMs?: number): Promise<void>;
}

export function waitForTelemetry(): Promise<void> {
  return advanceTime(TELEMETRY_DELAY_MS);
}

/** Launches everything below the screens, on Connect, with a simulated camera nearby. */
export async function launchStore({
  pose = {},
  otherCameras = [],
  conditions,
  storage,
  ...cameraOptions
}: LaunchOptions = {}): Promise<SimulatedApp> {
  const camera = cameraOptions.camera ?? new CameraSimulator(cameraOptions);
  camera.setPose(pose);
  const transports = createMemoryTransports([camera, ...otherCameras]);
  Object.assign(transports.conditions, conditions);
  const decoder = new RecordingVideoDecoder();
  const device = {
    ...createFakeDevice(storage),
    navigator: new MemoryNavigator(),
  };
  const services = {...device, ...createOsmoServices(transports, decoder)};
  const store = await createStore(services);
  device.navigator.showRoot('Connect');

  const getConnection = (): ConnectionState =>
    selectConnection(store.getState());
  return {
    ...device,
    store,
    services,
    camera,
    transports,
    decoder,
    getToast: () => selectToast(store.getState()),
    getConnection,
    isPictureLive: () =>
      selectPictureSize(store.getState()) !== null &&
      !selectIsPictureFrozen(store.getState()),
    tapCamera: () => store.dispatch(connectCamera(camera.identity)),
    waitForPhase: (phase, timeoutMs) =>
      waitUntil(() => getPhase(getConnection()) === phase, timeoutMs),
  };
}

/** Taps the camera and advances simulated time until the connection is in `phase`. */
export async function connectUntil(
  phase: ConnectionPhase,
  options?: LaunchOptions,
): Promise<SimulatedApp> {
  const app = await launchStore(options);
  await app.tapCamera();
  await app.waitForPhase(phase);
  return app;
}

/** Resolves once the camera is streaming and has reported every value. */
export async function launchConnectedStore({
  presetSettings = {},
  ...options
}: LaunchOptions & {
  presetSettings?: Partial<PresetSettings>;
} = {}): Promise<SimulatedApp> {
  const app = await connectUntil('streaming', options);
  app.store.dispatch(updatePresetSettings(presetSettings));
  await waitForTelemetry();
  return app;
}

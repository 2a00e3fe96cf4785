import {createOsmoServices} from '../../services/createCameraServices';
import {selectConnectionStatus} from '../../store/connection';
import {connectCamera} from '../../store/connectionThunks';
import {updatePresetSettings} from '../../store/presetSettings';
import {createStore} from '../../store/store';
import {selectToast} from '../../store/toast';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {MemoryNavigator} from '../fakes/MemoryNavigator';
import {MemoryStorage} from '../fakes/MemoryStorage';
import {RecordingVideoDecoder} from '../fakes/RecordingVideoDecoder';
import {CameraSimulator} from '../simulator/CameraSimulator';
import {createMemoryTransports} from '../simulator/memoryTransports';

/** The camera reports every changed value within this time. */
const TELEMETRY_DELAY_MS = 1500;
const CONNECTION_DELAY_MS = 4000;

afterEach(() => jest.clearAllTimers());

export const waitForTelemetry = () =>
  jest.advanceTimersByTimeAsync(TELEMETRY_DELAY_MS);

/** Launches everything below the screens, with a simulated camera nearby. */
export async function launchStore({
  storage = new MemoryStorage(),
  camera = new CameraSimulator(),
} = {}) {
  const transports = createMemoryTransports([camera]);
  const services = {
    ...createFakeDevice(storage),
    ...createOsmoServices(transports, new RecordingVideoDecoder()),
    navigator: new MemoryNavigator(),
  };
  const store = await createStore(services);
  const getToast = () => selectToast(store.getState());
  return {store, services, storage, camera, transports, getToast};
}

export async function launchConnectedStore({
  pose = {},
  presetSettings = {},
  ...options
} = {}) {
  const app = await launchStore(options);
  app.camera.setPose(pose);
  app.services.navigator.showRoot('Tabs');
  app.store.dispatch(updatePresetSettings(presetSettings));
  app.store.dispatch(connectCamera(app.camera.identity));
  await jest.advanceTimersByTimeAsync(CONNECTION_DELAY_MS);
  expect(selectConnectionStatus(app.store.getState())).toBe('streaming');
  await waitForTelemetry();
  return app;
}

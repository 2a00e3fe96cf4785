import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {makeMutable} from 'react-native-reanimated';

import {startApp} from '../../navigation/startApp';
import {createOsmoServices} from '../../services/createCameraServices';
import {selectConnectionStatus} from '../../store/connection';
import {updateMonitorSettings} from '../../store/monitorSettings';
import {updatePresetSettings} from '../../store/presetSettings';
import {updateSettings} from '../../store/settings';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {RecordingVideoDecoder} from '../fakes/RecordingVideoDecoder';
import {CameraSimulator} from '../simulator/CameraSimulator';
import {createMemoryTransports} from '../simulator/memoryTransports';
import {advanceTime, waitUntil} from './fakeClock';
import {registerScreenClock} from './screenClock';

export const PORTRAIT = {width: 390, height: 844};
export const LANDSCAPE = {width: 844, height: 390};

const FIRST_TELEMETRY_DELAY_MS = 1500;

mockNativeComponents();

registerScreenClock();

/** Queries within the screen that the user sees; hidden tabs stay mounted. */
export const getVisibleScreen = () =>
  within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export const pressButton = (name: string | RegExp) =>
  pressElement(getVisibleScreen().getByRole('button', {name}));
export const pressSwitch = (name: string) =>
  pressElement(getVisibleScreen().getByRole('switch', {name}));
export const pressTab = (tab: string) =>
  pressElement(getVisibleScreen().getByTestId(`${tab}Tab`));

export function setWindowSize(size: {width: number; height: number}) {
  const metrics = {...size, scale: 2, fontScale: 1};
  act(() => Dimensions.set({window: metrics, screen: metrics}));
}

/** Launches the whole app in react-native-navigation's Mock, with a simulated camera nearby. */
export async function renderApp({
  camera = new CameraSimulator(),
  cameras = [camera],
  device = createFakeDevice(),
  windowSize = PORTRAIT,
  cameraServices = undefined,
} = {}) {
  const transports = createMemoryTransports(cameras);
  const decoder = new RecordingVideoDecoder(makeMutable(null));
  const services = {
    ...device,
    ...(cameraServices ?? createOsmoServices(transports, decoder)),
  };
  setWindowSize(windowSize);
  const storePromise = startApp(services);
  await advanceTime(0);
  const store = await storePromise;
  render(<ApplicationMock entryPoint={() => {}} />);
  await advanceTime(0);
  return {store, services, camera, transports, device, decoder};
}

/** Launches the app and accepts onboarding. */
export async function renderConnect(options = {}) {
  const app = await renderApp(options);
  await pressButton('I understand');
  return app;
}

/** Connects through the screens, as a new user does, and waits for the picture and telemetry. */
export async function renderMonitor({
  settings = {},
  presetSettings = {},
  monitorSettings = {},
  ...options
} = {}) {
  const app = await renderConnect(options);
  const {store, camera} = app;
  act(() => {
    store.dispatch(updateSettings(settings));
    store.dispatch(updatePresetSettings(presetSettings));
    store.dispatch(updateMonitorSettings(monitorSettings));
  });
  await pressButton('Scan');
  await waitUntil(() => getVisibleScreen().queryByText(camera.identity.name));
  await pressElement(getVisibleScreen().getByText(camera.identity.name));
  await waitUntil(
    () => selectConnectionStatus(store.getState()) === 'streaming',
  );
  await advanceTime(FIRST_TELEMETRY_DELAY_MS);
  return app;
}

import {Skia, type SkImage} from '@shopify/react-native-skia';

import {createOsmoServices} from '../services/createCameraServices';
import type {Display} from '../services/device';
import type {Services} from '../services/Services';
import {connectCamera} from '../store/connectionThunks';
import {updateSettings} from '../store/settings';
import type {AppStore} from '../store/types';
import {createFakeDevice} from '../test/fakes/createFakeDevice';
import type {CameraSimulator} from '../test/simulator/CameraSimulator';
import type {Command} from '../test/simulator/commands';
import {recordCommands} from '../test/simulator/recordCommands';
import {browserStorage, startBrowserApp} from './browser/startBrowserApp';
import {createSimulation} from './createSimulation';
import type {PreviewOptions} from './previewOptions';
import type {ScenarioContext} from './scenarios/Scenario';
import {ScenarioRunner} from './scenarios/ScenarioRunner';

/** Fired on the parent window when `window.panbar`, its scenarios or the orientation lock change. */
export const PREVIEW_CHANGE_EVENT = 'previewchange';
/** Lets the first telemetry arrive before a scenario interrupts the link. */
const VIDEO_SCENARIO_DELAY_MS = 1000;

/** What the scenario panel, browser tests and the console can reach. */
export interface PreviewHandle extends ScenarioContext {
  /** The first of `cameras`, to which `start=monitor` connects. */
  camera: CameraSimulator;
  store: AppStore;
  services: Services;
  applyScenario(id: string, isActive?: boolean): void;
  getActiveScenarioIds(): readonly string[];
  /** Returns an array that grows with each control command that `camera` receives. */
  recordCommands(): Command[];
}

declare global {
  interface Window {
    panbar?: PreviewHandle;
  }
}

/** The browser decodes the JPEG off the main thread, which CanvasKit cannot. */
async function loadPanorama(): Promise<SkImage> {
  const response = await fetch('/dev/scene/studio-panorama.jpg');
  return Skia.Image.MakeImageFromNativeBuffer(
    await createImageBitmap(await response.blob()),
  );
}

function announceChange(): void {
  window.parent.dispatchEvent(new Event(PREVIEW_CHANGE_EVENT));
}

function observeOrientationLock(display: Display): Display {
  return {
    setKeepAwake: isEnabled => display.setKeepAwake(isEnabled),
    setOrientationLock: orientation => {
      display.setOrientationLock(orientation);
      announceChange();
    },
  };
}

export async function startPreview(
  {model, scenarios, start}: PreviewOptions,
  container: Element,
): Promise<void> {
  const simulation = createSimulation(
    loadPanorama(),
    model ? [model] : undefined,
  );
  const [camera] = simulation.cameras;
  const device = createFakeDevice();
  const runner = new ScenarioRunner({...simulation, device}, announceChange);
  scenarios
    .filter(({needsVideo}) => !needsVideo)
    .forEach(({id}) => runner.applyScenario(id));

  const {store, services} = await startBrowserApp(
    {
      ...device,
      storage: browserStorage,
      display: observeOrientationLock(device.display),
      ...createOsmoServices(simulation.transports, simulation.decoder),
    },
    container,
  );
  const unsubscribe = services.videoSource.events.on('frame', () => {
    unsubscribe();
    for (const {id} of scenarios.filter(({needsVideo}) => needsVideo)) {
      setTimeout(() => runner.applyScenario(id), VIDEO_SCENARIO_DELAY_MS);
    }
  });
  if (start) {
    store.dispatch(updateSettings({onboardingDone: true}));
    services.navigator.showRoot('Connect');
  }
  if (start === 'monitor') {
    store.dispatch(connectCamera(camera.identity));
  }

  window.panbar = {
    ...simulation,
    camera,
    device,
    store,
    services,
    applyScenario: (id, isActive) => runner.applyScenario(id, isActive),
    getActiveScenarioIds: () => runner.activeIds,
    recordCommands: () => recordCommands(camera),
  };
  announceChange();
}

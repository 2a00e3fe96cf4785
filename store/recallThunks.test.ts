import {CameraSimulator} from '../test/simulator/CameraSimulator';
import {recordCommands} from '../test/simulator/recordCommands';
import {ALL_EXTRAS_ON, createPreset} from '../test/support/createPreset';
import {
  launchConnectedStore,
  waitForTelemetry,
} from '../test/support/launchStore';
import {PRESET_SLOTS, setPreset} from './presets';
import {updatePresetSettings} from './presetSettings';
import {storePreset} from './presetThunks';
import {selectIsSlotActive, selectRecallProgress} from './recall';
import {recallPreset} from './recallThunks';

const getActiveSlots = store =>
  PRESET_SLOTS.filter(slot => selectIsSlotActive(store.getState(), slot));
const getProgress = (store, slot) =>
  selectRecallProgress(store.getState(), slot);

/** A is at pan 30 and B at pan -20; the camera is at pan 0. */
async function launchWithPresets(options = {}) {
  const app = await launchConnectedStore(options);
  app.store.dispatch(setPreset(createPreset({slot: 'A', pan: 30})));
  app.store.dispatch(setPreset(createPreset({slot: 'B', pan: -20})));
  return app;
}

async function completeRecall(store, slot) {
  let hasEnded = false;
  store.dispatch(recallPreset(slot)).then(() => (hasEnded = true));
  while (!hasEnded) {
    await jest.advanceTimersByTimeAsync(100);
  }
}

describe('recallPreset', () => {
  it('sends nothing for an empty slot', async () => {
    const {store, camera, getToast} = await launchWithPresets();
    const commands = recordCommands(camera);

    await completeRecall(store, 'C');

    expect(commands).toEqual([]);
    expect(getToast().text).toBe('Slot empty');
  });

  it('says so when there is no camera', async () => {
    const {store, services, getToast} = await launchWithPresets();
    services.connection.disconnect();

    await completeRecall(store, 'A');

    expect(getToast().text).toBe('No camera to control');
  });

  it('marks the arrival with a haptic and no toast', async () => {
    const {store, services, getToast} = await launchWithPresets();

    await completeRecall(store, 'A');

    expect(services.haptics.playedEffects).toEqual(['impact']);
    expect(getToast()).toBeNull();
  });

  it('works under Preset Lock', async () => {
    const {store, camera} = await launchWithPresets({
      presetSettings: {locked: true},
    });

    await completeRecall(store, 'A');

    expect(camera.getPose().pan).toBeCloseTo(30, 1);
  });

  it('warns about a preset from another camera and still moves', async () => {
    const {store, camera, getToast} = await launchWithPresets({
      camera: new CameraSimulator({id: 'second camera'}),
    });

    await completeRecall(store, 'A');

    expect(getToast().text).toBe('Saved on another camera');
    expect(camera.getPose().pan).toBeCloseTo(30, 1);
  });

  it('reports a missed target', async () => {
    const {store, camera, getToast} = await launchWithPresets();
    camera.faults.commands = {moveToAngle: 'ignored', moveStick: 'ignored'};

    await completeRecall(store, 'A');

    expect(getToast().text).toBe(
      'Couldn’t reach A — check that the gimbal can move',
    );
    expect(getProgress(store, 'A')).toBeNull();
  });

  it('takes at least the recall time', async () => {
    const {store} = await launchWithPresets({
      presetSettings: {recallSeconds: 4},
    });

    store.dispatch(recallPreset('A'));
    await jest.advanceTimersByTimeAsync(2000);

    expect(getProgress(store, 'A')).toBeGreaterThan(0.3);
    expect(getProgress(store, 'A')).toBeLessThanOrEqual(0.5);
  });
});

describe('two recalls in quick succession', () => {
  it('ends at B after A then B', async () => {
    const {store, camera, getToast} = await launchWithPresets();
    store.dispatch(recallPreset('A'));
    await jest.advanceTimersByTimeAsync(200);

    await completeRecall(store, 'B');

    expect(camera.getPose().pan).toBeCloseTo(-20, 1);
    expect(getToast()).toBeNull();
  });

  it.each(['A', 'B'])(
    'shows progress only on %s when it follows A',
    async slot => {
      const {store} = await launchWithPresets();
      store.dispatch(recallPreset('A'));
      await jest.advanceTimersByTimeAsync(200);

      store.dispatch(recallPreset(slot));
      await jest.advanceTimersByTimeAsync(0);

      expect(
        PRESET_SLOTS.filter(other => getProgress(store, other) !== null),
      ).toEqual([slot]);
    },
  );
});

describe('the active slot', () => {
  it('is the recalled one after arrival', async () => {
    const {store} = await launchWithPresets();

    await completeRecall(store, 'A');

    expect(getActiveSlots(store)).toEqual(['A']);
  });

  it.each([
    ['is moved by hand', ({camera}) => camera.setPose({pan: 33})],
    ['is zoomed by hand', ({camera}) => camera.setPose({zoom: 1.5})],
    ['is switched off', ({camera}) => camera.powerOff()],
  ])('is cleared when the camera %s', async (_description, changeCamera) => {
    const app = await launchWithPresets();
    await completeRecall(app.store, 'A');

    changeCamera(app);
    await jest.advanceTimersByTimeAsync(3000);

    expect(getActiveSlots(app.store)).toEqual([]);
  });
});

describe('extras', () => {
  const MANUAL_SETTINGS = {
    exposureMode: 'manual',
    iso: 1600,
    shutter: '1/200',
    whiteBalance: 5600,
    focusPoint: {x: 0.25, y: 0.75},
  };
  const AUTO_SETTINGS = {
    exposureMode: 'auto',
    iso: 100,
    shutter: '1/60',
    whiteBalance: 'auto',
    focusPoint: {x: 0.5, y: 0.5},
  };

  /** Stores A with every toggle on, then changes the settings on the camera. */
  async function storeAndChange(storedSettings, changedSettings) {
    const app = await launchConnectedStore({
      settings: storedSettings,
      presetSettings: ALL_EXTRAS_ON,
    });
    await app.store.dispatch(storePreset('A'));
    Object.assign(app.camera.settings, changedSettings);
    await waitForTelemetry();
    return app;
  }

  it('restores Manual, ISO, shutter, white balance and the focus point', async () => {
    const {store, camera} = await storeAndChange(
      MANUAL_SETTINGS,
      AUTO_SETTINGS,
    );

    await completeRecall(store, 'A');
    await waitForTelemetry();

    expect(camera.settings).toMatchObject(MANUAL_SETTINGS);
  });

  it('recalls a preset stored in Auto as Auto, without its metered values', async () => {
    const {store, camera} = await storeAndChange(
      AUTO_SETTINGS,
      MANUAL_SETTINGS,
    );

    await completeRecall(store, 'A');
    await waitForTelemetry();

    expect(camera.settings).toMatchObject({
      exposureMode: 'auto',
      whiteBalance: 'auto',
      iso: 1600,
      shutter: '1/200',
    });
  });

  it('recalls automatic ISO in Manual as automatic', async () => {
    const {store, camera} = await storeAndChange(
      {...MANUAL_SETTINGS, iso: 'auto'},
      MANUAL_SETTINGS,
    );

    await completeRecall(store, 'A');
    await waitForTelemetry();

    expect(camera.settings.iso).toBe('auto');
  });

  it('does not write a stored white balance whose toggle is now off', async () => {
    const {store, camera} = await storeAndChange(
      MANUAL_SETTINGS,
      AUTO_SETTINGS,
    );
    store.dispatch(updatePresetSettings({includeWb: false}));
    const commands = recordCommands(camera);

    await completeRecall(store, 'A');

    const commandNames = commands.map(({name}) => name);
    expect(commandNames).toContain('setIso');
    expect(commandNames).not.toContain('setWhiteBalance');
  });
});

import {RECORDED_THUMBNAIL} from '../test/fakes/RecordingVideoDecoder';
import {ALL_EXTRAS_ON} from '../test/support/createPreset';
import {
  launchConnectedStore,
  launchStore,
  waitForTelemetry,
} from '../test/support/launchStore';
import {createVersion1Storage} from '../test/support/storedData';
import {storePreset} from './presetThunks';

const getPresetA = store => store.getState().presets.A;

describe('storePreset', () => {
  it('stores the pose, thumbnail, time and camera', async () => {
    const {store, camera} = await launchConnectedStore({
      pose: {pan: 20, tilt: -10, zoom: 2},
    });
    jest.setSystemTime(new Date('2027-01-09T14:02:00Z'));

    await store.dispatch(storePreset('A'));

    expect(getPresetA(store)).toMatchObject({
      label: 'Shot A',
      pan: 20,
      tilt: -10,
      zoom: 2,
      ev: null,
      thumbnail: RECORDED_THUMBNAIL,
      savedAt: '2027-01-09T14:02:00.000Z',
      cameraId: camera.identity.id,
    });
  });

  it('confirms with a toast and a haptic, and offers no Undo for an empty slot', async () => {
    const {store, services, getToast} = await launchConnectedStore();

    await store.dispatch(storePreset('A'));

    expect(getToast()).toEqual({
      tone: 'success',
      text: 'Saved to A',
      hasUndo: false,
    });
    expect(services.haptics.playedEffects).toEqual(['success']);
  });

  it('stores a pan beyond 180° as a negative angle', async () => {
    const {store} = await launchConnectedStore({pose: {pan: 200}});

    await store.dispatch(storePreset('A'));

    expect(getPresetA(store).pan).toBe(-160);
  });

  it('clamps tilt and zoom, and says so', async () => {
    const {store, getToast} = await launchConnectedStore({
      pose: {tilt: 100, zoom: 6},
    });

    await store.dispatch(storePreset('A'));

    expect(getPresetA(store)).toMatchObject({tilt: 90, zoom: 4});
    expect(getToast().text).toBe(
      'Saved to A, limited to 90.0° tilt and 4.0× zoom',
    );
  });

  it('stores the pose at which a moving camera comes to rest', async () => {
    const {store, services, camera, getToast} = await launchConnectedStore();
    services.control.setStickInput({pan: 0.5, tilt: 0});

    store.dispatch(storePreset('A'));
    await jest.advanceTimersByTimeAsync(1500);
    expect(getToast().text).toBe('Saving when the camera stops…');
    services.control.releaseStick();
    await waitForTelemetry();

    expect(getPresetA(store).pan).toBeGreaterThan(5);
    expect(getPresetA(store).pan).toBeCloseTo(camera.getPose().pan, 1);
  });

  it('stores nothing when the camera does not come to rest', async () => {
    const {store, services, getToast} = await launchConnectedStore();
    services.control.setStickInput({pan: 0.3, tilt: 0});

    store.dispatch(storePreset('A'));
    await jest.advanceTimersByTimeAsync(6000);

    expect(getPresetA(store)).toBeNull();
    expect(getToast().text).toBe('Not saved — the camera was still moving');
  });

  it('says so when the link is lost before the camera settles', async () => {
    const {store, camera, getToast} = await launchConnectedStore();
    camera.powerOff();
    await jest.advanceTimersByTimeAsync(1000);

    store.dispatch(storePreset('A'));
    await jest.advanceTimersByTimeAsync(1500);

    expect(getToast().text).toBe('Not saved — the camera disconnected');
  });

  it('stores nothing without a camera', async () => {
    const {store, getToast} = await launchStore();

    await store.dispatch(storePreset('A'));

    expect(getPresetA(store)).toBeNull();
    expect(getToast().text).toBe('No camera to control');
  });

  it('stores no thumbnail of a frozen picture', async () => {
    const {store, transports} = await launchConnectedStore({pose: {pan: 20}});
    transports.conditions.videoLossRate = 1;
    await jest.advanceTimersByTimeAsync(1200);

    await store.dispatch(storePreset('A'));

    expect(getPresetA(store)).toMatchObject({pan: 20, thumbnail: null});
  });
});

describe('storePreset and storage', () => {
  it('restores a preset with every extra on the next launch', async () => {
    const {store, storage} = await launchConnectedStore({
      presetSettings: ALL_EXTRAS_ON,
    });
    await store.dispatch(storePreset('A'));

    const relaunched = await launchStore({storage});

    expect(getPresetA(relaunched.store)).toEqual(getPresetA(store));
    expect(Object.values(getPresetA(store))).not.toContain(null);
  });

  it('says "Saved" only after the write has finished', async () => {
    const {store, storage, getToast} = await launchConnectedStore();
    storage.setItem = () => new Promise(resolve => setTimeout(resolve, 500));

    store.dispatch(storePreset('A'));
    await jest.advanceTimersByTimeAsync(499);
    expect(getToast()).toBeNull();
    await jest.advanceTimersByTimeAsync(1);

    expect(getToast().text).toBe('Saved to A');
  });

  it('does not say "Saved" when the write fails', async () => {
    const {store, storage, getToast} = await launchConnectedStore();
    storage.isWriteFailing = true;

    await store.dispatch(storePreset('A'));

    expect(getToast().text).toBe('A works for now, but couldn’t be saved');
  });

  it('does not say "Saved" when the slot’s record is protected', async () => {
    const storage = createVersion1Storage();
    storage.isReadFailing = true;
    const {store, getToast} = await launchConnectedStore({storage});

    await store.dispatch(storePreset('A'));

    expect(getToast().text).toBe('A works for now, but couldn’t be saved');
  });
});

import {createPreset} from '../test/support/createPreset';
import {launchConnectedStore} from '../test/support/launchStore';
import {setPreset} from './presets';
import {updatePresetSettings} from './presetSettings';
import {
  clearPreset,
  renamePreset,
  storePreset,
  undoPresetOverwrite,
} from './presetThunks';

const getPresetA = store => store.getState().presets.A;

/** Overwrites "Wide" at pan 10 with the camera's pose at pan 30. */
async function overwritePresetA() {
  const app = await launchConnectedStore({pose: {pan: 30}});
  app.store.dispatch(setPreset(createPreset({label: 'Wide', pan: 10})));
  await app.store.dispatch(storePreset('A'));
  return app;
}

describe('overwriting', () => {
  it('keeps the label', async () => {
    const {store} = await overwritePresetA();

    expect(getPresetA(store)).toMatchObject({label: 'Wide', pan: 30});
  });

  it('offers Undo for 5 s', async () => {
    const {getToast} = await overwritePresetA();

    await jest.advanceTimersByTimeAsync(4999);
    expect(getToast().hasUndo).toBe(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(getToast()).toBeNull();
  });

  it('restores the earlier preset on Undo', async () => {
    const {store, getToast} = await overwritePresetA();

    store.dispatch(undoPresetOverwrite());

    expect(getPresetA(store).pan).toBe(10);
    expect(getToast()).toEqual({tone: 'success', text: 'A restored'});
  });

  it('undoes only the latest of two separate stores', async () => {
    const {store} = await overwritePresetA();
    await jest.advanceTimersByTimeAsync(2000);
    await store.dispatch(storePreset('A'));

    store.dispatch(undoPresetOverwrite());

    expect(getPresetA(store).pan).toBe(30);
  });

  it('undoes both taps of a double tap', async () => {
    const {store} = await overwritePresetA();
    await store.dispatch(storePreset('A'));

    store.dispatch(undoPresetOverwrite());

    expect(getPresetA(store).pan).toBe(10);
  });

  it('keeps a label that was changed before Undo', async () => {
    const {store} = await overwritePresetA();
    store.dispatch(renamePreset('A', 'Guest'));

    store.dispatch(undoPresetOverwrite());

    expect(getPresetA(store)).toMatchObject({label: 'Guest', pan: 10});
  });
});

describe('Preset Lock', () => {
  it.each([
    ['Store', storePreset('A')],
    ['Clear', clearPreset('A')],
    ['Rename', renamePreset('A', 'Guest')],
    ['Undo', undoPresetOverwrite()],
  ])('rejects %s', async (_name, thunk) => {
    const {store, getToast} = await overwritePresetA();
    const preset = getPresetA(store);
    store.dispatch(updatePresetSettings({locked: true}));

    await store.dispatch(thunk);

    expect(getPresetA(store)).toBe(preset);
    expect(getToast().text).toBe('Presets are locked');
  });

  it('rejects a store that was still waiting when the lock was switched on', async () => {
    const {store} = await launchConnectedStore();
    const pendingStore = store.dispatch(storePreset('A'));

    store.dispatch(updatePresetSettings({locked: true}));
    await pendingStore;

    expect(getPresetA(store)).toBeNull();
  });
});

import {createPreset} from '../../test/support/createPreset';
import {launchStore} from '../../test/support/launchStore';
import {createVersion1Storage} from '../../test/support/storedData';
import {removePreset, setPreset} from '../presets';
import {updateSettings} from '../settings';
import {selectStorageFault} from '../storageFaults';

const readValue = (storage, key) => JSON.parse(storage.items.get(key)).value;

/** Lets promises settle while no fake timer fires, as in the background. */
const flushPromises = () =>
  new Promise(jest.requireActual('timers').setImmediate);

describe('reading', () => {
  it('never overwrites records that could not be read', async () => {
    const storage = createVersion1Storage();
    storage.isReadFailing = true;
    const {store} = await launchStore({storage});

    store.dispatch(updateSettings({onboardingDone: true}));
    await jest.advanceTimersByTimeAsync(10000);

    expect(storage.items).toEqual(createVersion1Storage().items);
  });

  it('tells the user about a failed read once a tab is visible', async () => {
    const storage = createVersion1Storage();
    storage.isReadFailing = true;
    const {services, getToast} = await launchStore({storage});
    services.navigator.showRoot('Onboarding');
    await jest.advanceTimersByTimeAsync(10000);

    services.navigator.showRoot('Tabs');

    expect(getToast().text).toBe('Couldn’t load saved data');
  });

  it('waits for a slow read instead of starting with defaults', async () => {
    const storage = createVersion1Storage();
    storage.getItem = key =>
      new Promise(resolve =>
        setTimeout(() => resolve(storage.items.get(key) ?? null), 8000),
      );

    const launch = launchStore({storage});
    await jest.advanceTimersByTimeAsync(8000);

    expect((await launch).store.getState().presets.A.pan).toBe(-17.5);
  });

  it('protects a record of a newer format version and still saves the others', async () => {
    const newerText = '{"version":2,"value":{"yaw":20}}';
    const storage = createVersion1Storage({'panbar:presetA': newerText});
    const {store} = await launchStore({storage});

    store.dispatch(setPreset(createPreset({slot: 'A'})));
    store.dispatch(setPreset(createPreset({slot: 'C', pan: 30})));
    await flushPromises();

    expect(storage.items.get('panbar:presetA')).toBe(newerText);
    expect(readValue(storage, 'panbar:presetC').pan).toBe(30);
    expect(selectStorageFault(store.getState())).toBe('newerVersion');
  });
});

describe('writing', () => {
  it('writes a change without waiting for a timer', async () => {
    const {store, storage} = await launchStore();

    store.dispatch(updateSettings({invertPan: true}));
    await flushPromises();

    expect(readValue(storage, 'panbar:settings').invertPan).toBe(true);
  });

  it('writes only the record that changed', async () => {
    const {store, storage} = await launchStore({
      storage: createVersion1Storage(),
    });
    await flushPromises();
    const setItem = jest.spyOn(storage, 'setItem');

    store.dispatch(updateSettings({invertPan: false}));
    await flushPromises();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['panbar:settings']);
  });

  it('removes the record of a cleared preset', async () => {
    const {store, storage} = await launchStore({
      storage: createVersion1Storage(),
    });

    store.dispatch(removePreset('A'));
    await flushPromises();

    expect(storage.items.has('panbar:presetA')).toBe(false);
  });

  it('keeps the newest value when an earlier write is slow', async () => {
    const {store, storage} = await launchStore();
    await flushPromises();
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      storage.items.set(key, text);
    });
    store.dispatch(setPreset(createPreset({pan: 10})));
    await flushPromises();

    store.dispatch(setPreset(createPreset({pan: 20})));
    await jest.advanceTimersByTimeAsync(1000);

    expect(readValue(storage, 'panbar:presetA').pan).toBe(20);
  });
});

describe('a failed write', () => {
  async function failWrite() {
    const app = await launchStore();
    app.services.navigator.showRoot('Tabs');
    await flushPromises();
    app.storage.isWriteFailing = true;
    app.store.dispatch(setPreset(createPreset({pan: 20})));
    await flushPromises();
    return app;
  }

  it('is shown to the user', async () => {
    const {getToast} = await failWrite();

    expect(getToast()).toEqual({
      tone: 'error',
      text: 'Couldn’t save your changes',
    });
  });

  it('is repeated every 5 s until it succeeds', async () => {
    const {store, storage, getToast} = await failWrite();
    await jest.advanceTimersByTimeAsync(10000);

    storage.isWriteFailing = false;
    await jest.advanceTimersByTimeAsync(5000);

    expect(readValue(storage, 'panbar:presetA').pan).toBe(20);
    expect(selectStorageFault(store.getState())).toBeNull();
    expect(getToast().text).toBe('Your changes are saved');
  });
});

import {launchConnectedStore, launchStore} from '../test/support/launchStore';
import {createVersion1Storage} from '../test/support/storedData';
import {storePreset, undoPresetOverwrite} from './presetThunks';
import {updateSettings} from './settings';
import {deleteAllData} from './settingsThunks';

describe('deleteAllData', () => {
  it('disconnects, empties storage and returns to onboarding', async () => {
    const {store, storage, services, transports} = await launchConnectedStore({
      storage: createVersion1Storage(),
    });

    await store.dispatch(deleteAllData());
    await jest.advanceTimersByTimeAsync(10000);

    expect(transports.getJoinedSsid()).toBeNull();
    expect([...storage.items.keys()]).toEqual([]);
    expect(services.navigator.state.root).toBe('Onboarding');
  });

  it('resets the state in memory', async () => {
    const {store} = await launchConnectedStore({
      storage: createVersion1Storage(),
    });

    await store.dispatch(deleteAllData());

    expect(store.getState()).toMatchObject({
      presets: {A: null, B: null, C: null},
      presetSettings: {locked: false},
      monitorSettings: {zebraIre: 95},
      settings: {onboardingDone: false, orientation: 'auto'},
      installation: {pairingId: null},
      connectionLog: [],
    });
    expect(store.getState().cameraProfiles).toEqual({});
  });

  it('leaves no preset for Undo to restore', async () => {
    const {store} = await launchConnectedStore({
      storage: createVersion1Storage(),
      presetSettings: {locked: false},
    });
    await store.dispatch(storePreset('A'));
    await store.dispatch(deleteAllData());

    store.dispatch(undoPresetOverwrite());

    expect(store.getState().presets.A).toBeNull();
  });

  it('removes unreadable records and lets their keys be written again', async () => {
    const storage = createVersion1Storage();
    storage.isReadFailing = true;
    const {store} = await launchStore({storage});

    await store.dispatch(deleteAllData());
    store.dispatch(updateSettings({orientation: 'portrait'}));
    await jest.advanceTimersByTimeAsync(0);

    expect(storage.items.has('panbar:presetA')).toBe(false);
    expect(storage.items.get('panbar:settings')).toContain('portrait');
  });

  it('reports a failed deletion and repeats it', async () => {
    const {store, storage, services, getToast} = await launchStore({
      storage: createVersion1Storage(),
    });
    services.navigator.showRoot('Tabs');
    storage.isWriteFailing = true;

    await store.dispatch(deleteAllData());
    expect(getToast().text).toBe('Couldn’t delete saved data — trying again');
    expect(services.navigator.state.root).toBe('Tabs');
    storage.isWriteFailing = false;
    await jest.advanceTimersByTimeAsync(5000);

    expect([...storage.items.keys()]).toEqual([]);
  });
});

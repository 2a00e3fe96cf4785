import {launchStore} from '../../test/support/launchStore';
import {createVersion1Storage} from '../../test/support/storedData';
import {selectCameraProfiles} from '../cameraProfiles';
import {selectStorageFault} from '../storageFaults';

// Every release must open this fixture. Add a migration; never edit the fixture.
describe('data stored in format version 1', () => {
  let state;

  beforeAll(async () => {
    const {store} = await launchStore({storage: createVersion1Storage()});
    state = store.getState();
  });

  it('opens without a fault', () => {
    expect(selectStorageFault(state)).toBeNull();
  });

  it('restores a preset with every extra', () => {
    expect(state.presets.A).toEqual({
      slot: 'A',
      label: 'Host 🎙️',
      pan: -17.5,
      tilt: -6,
      zoom: 2,
      exposureMode: 'manual',
      ev: 2 / 3,
      iso: 800,
      shutter: '1/50',
      whiteBalanceMode: 'custom',
      whiteBalanceK: 4300,
      afPoint: {x: 0.25, y: 0.5},
      savedAt: '2027-01-09T14:02:00.000Z',
      cameraId: '02:00:00:00:00:01',
      thumbnail: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//),
    });
  });

  it('restores a preset without extras, and an empty slot', () => {
    expect(state.presets).toMatchObject({
      B: {pan: -170, tilt: 12.5, zoom: 1, ev: null, thumbnail: null},
      C: null,
    });
  });

  it('restores the preset settings', () => {
    expect(state.presetSettings).toMatchObject({
      includeEv: true,
      includeIso: true,
      includeWb: true,
      includeShutter: true,
      includeAf: true,
      locked: true,
      recallSeconds: 4,
    });
  });

  it('restores the monitor settings', () => {
    expect(state.monitorSettings).toMatchObject({
      waveform: true,
      zebra: true,
      grid: true,
      peaking: true,
      falseColor: true,
      histogram: true,
      vectorscope: true,
      focusCheck: true,
      zebraIre: 80,
      gridType: 'center',
      peakingColor: 'blue',
      peakingLevel: 'high',
    });
  });

  it('restores the app settings', () => {
    expect(state.settings).toMatchObject({
      onboardingDone: true,
      orientation: 'landscape',
      speedCurve: 'expo',
      invertPan: true,
      invertTilt: true,
      keepAwake: false,
    });
  });

  it('restores the saved cameras and the pairing identifier', () => {
    expect(selectCameraProfiles(state)).toMatchObject([
      {name: 'Studio Left', model: 'Pocket 4 Pro', wifiSsid: 'Studio Left'},
      {name: 'Travel Cam', model: 'Pocket 3', wifiSsid: null},
    ]);
    expect(state.installation.pairingId).toBe(
      '0123456789abcdef0123456789abcdef',
    );
  });
});

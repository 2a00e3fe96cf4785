import version1 from '../../test/fixtures/storage/version1.json';
import {launchStore} from '../../test/support/launchStore';
import {
  createEditedStorage,
  createVersion1Storage,
} from '../../test/support/storedData';
import {selectCameraProfiles} from '../cameraProfiles';
import {selectStorageFault} from '../storageFaults';

const loadState = async storage =>
  (await launchStore({storage})).store.getState();

it.each([
  ['truncated JSON', '{"version":1,"value":{"pan":-17.'],
  ['an empty string', ''],
  ['null', 'null'],
  ['no version', '{"value":{}}'],
  ['no value', '{"version":1}'],
  ['an array as its value', '{"version":1,"value":[1]}'],
])('loses only the preset whose item holds %s', async (_description, text) => {
  const state = await loadState(
    createVersion1Storage({'panbar:presetA': text}),
  );

  expect(state).toMatchObject({
    presets: {A: null, B: {pan: -170}},
    settings: {invertPan: true},
  });
  expect(selectStorageFault(state)).toBe('damaged');
});

it.each([
  {pan: 181},
  {pan: '20'},
  {tilt: null},
  {zoom: 0.5},
  {zoom: undefined},
  {savedAt: '2027-13-45'},
])('drops a preset with %p', async fields => {
  const state = await loadState(createEditedStorage('panbar:presetA', fields));

  expect(state.presets.A).toBeNull();
});

it.each([
  ['thumbnail', 42, null],
  ['thumbnail', 'file:///thumbnail.jpg', null],
  ['shutter', 'fast', null],
  ['iso', 'high', null],
  ['iso', 'auto', 'auto'],
  ['afPoint', {x: 2, y: 0.5}, null],
  ['label', 'Thirteen long', 'Shot A'],
])(
  'keeps a preset whose %s is %p',
  async (field, storedValue, expectedValue) => {
    const state = await loadState(
      createEditedStorage('panbar:presetA', {[field]: storedValue}),
    );

    expect(state.presets.A).toMatchObject({
      pan: -17.5,
      zoom: 2,
      [field]: expectedValue,
    });
  },
);

it('resets only the invalid field of a settings record', async () => {
  const state = await loadState(
    createEditedStorage('panbar:monitorSettings', {zebraIre: 300}),
  );

  expect(state.monitorSettings).toMatchObject({
    zebraIre: 95,
    gridType: 'center',
  });
});

it('does not report a missing or unknown field as damage', async () => {
  const state = await loadState(
    createEditedStorage('panbar:settings', {
      keepAwake: undefined,
      theme: 'dark',
    }),
  );

  expect(state.settings.keepAwake).toBe(true);
  expect(state.settings).not.toHaveProperty('theme');
  expect(selectStorageFault(state)).toBeNull();
});

it.each([{model: 'Action 5'}, {id: 'another id'}, {lastConnectedAt: 'never'}])(
  'drops only the camera profile with %p',
  async fields => {
    const id = '02:00:00:00:00:01';
    const profile = {...version1['panbar:cameraProfiles'].value[id], ...fields};

    const state = await loadState(
      createEditedStorage('panbar:cameraProfiles', {[id]: profile}),
    );

    expect(selectCameraProfiles(state)).toMatchObject([{name: 'Travel Cam'}]);
  },
);

it('reports damage on one launch only', async () => {
  const storage = createVersion1Storage({'panbar:presetA': '{'});
  await launchStore({storage});
  await jest.advanceTimersByTimeAsync(0);

  const state = await loadState(storage);

  expect(selectStorageFault(state)).toBeNull();
});

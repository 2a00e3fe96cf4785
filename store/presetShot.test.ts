import {presetSettingsSlice} from './presetSettings';
import {filterExtras} from './presetShot';

const POSE = {pan: 20, tilt: -10, zoom: 2};
const MANUAL_SHOT = {
  ...POSE,
  exposureMode: 'manual',
  ev: 1,
  iso: 800,
  shutter: '1/50',
  whiteBalanceMode: 'custom',
  whiteBalanceK: 5600,
  afPoint: {x: 0.2, y: 0.4},
};

function getNonNullFields(shot, toggles) {
  const settings = {...presetSettingsSlice.getInitialState(), ...toggles};
  return Object.fromEntries(
    Object.entries(filterExtras(shot, settings)).filter(
      ([, value]) => value !== null,
    ),
  );
}

it('keeps only the pose by default', () => {
  expect(getNonNullFields(MANUAL_SHOT, {})).toEqual(POSE);
});

it.each([
  ['includeEv', {ev: 1}],
  ['includeIso', {exposureMode: 'manual', iso: 800}],
  ['includeShutter', {exposureMode: 'manual', shutter: '1/50'}],
  ['includeWb', {whiteBalanceMode: 'custom', whiteBalanceK: 5600}],
  ['includeAf', {afPoint: {x: 0.2, y: 0.4}}],
])('with %s also keeps %j', (toggle, expectedExtras) => {
  expect(getNonNullFields(MANUAL_SHOT, {[toggle]: true})).toEqual({
    ...POSE,
    ...expectedExtras,
  });
});

it('keeps Auto together with EV', () => {
  const shot = {...MANUAL_SHOT, exposureMode: 'auto'};

  expect(getNonNullFields(shot, {includeEv: true})).toEqual({
    ...POSE,
    exposureMode: 'auto',
    ev: 1,
  });
});

it('drops the exposure mode when the enabled extra was not stored', () => {
  const shot = {...MANUAL_SHOT, iso: null};

  expect(getNonNullFields(shot, {includeIso: true})).toEqual(POSE);
});

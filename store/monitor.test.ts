import {
  openPanel,
  selectFocusCheckCenter,
  selectIsCleanView,
  selectOpenSheet,
  setCleanView,
  setFocusCheckCenter,
  setTouchLocked,
} from './monitor';
import {updateMonitorSettings} from './monitorSettings';
import {rootReducer} from './rootReducer';
import {setVisibleScreen} from './visibleScreen';

const reduceActions = (...actions) =>
  actions.reduce((state, action) => rootReducer(state, action), undefined);

it('shows no sheet under the touch lock', () => {
  const state = reduceActions(setTouchLocked(true), openPanel('tools'));

  expect(selectOpenSheet(state)).toBeNull();
});

it('ends clean view when another screen appears', () => {
  const state = reduceActions(setCleanView(true), setVisibleScreen('Connect'));

  expect(selectIsCleanView(state)).toBe(false);
});

it('centres the next focus check after one is turned off', () => {
  const state = reduceActions(
    setFocusCheckCenter({x: 0.1, y: 0.9}),
    updateMonitorSettings({focusCheck: false}),
  );

  expect(selectFocusCheckCenter(state)).toEqual({x: 0.5, y: 0.5});
});

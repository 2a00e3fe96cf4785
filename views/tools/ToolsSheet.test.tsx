import {fireEvent, screen} from '@testing-library/react-native';

import {selectIsCleanView} from '../../store/monitor';
import {selectMonitorSettings} from '../../store/monitorSettings';
import {renderTool} from '../../test/support/renderTool';
import {setFontScale} from '../../test/support/setFontScale';
import {FalseColorLegend} from './FalseColorLegend';
import {ToolsSheet} from './ToolsSheet';

function renderSheet(options?) {
  const onClose = jest.fn();
  const {store} = renderTool(
    <>
      <ToolsSheet onClose={onClose} />
      <FalseColorLegend />
    </>,
    options,
  );
  const getSettings = () => selectMonitorSettings(store.getState());
  return {store, onClose, getSettings};
}

const stepControl = (name, actionName) =>
  fireEvent(screen.getByRole('adjustable', {name}), 'accessibilityAction', {
    nativeEvent: {actionName},
  });

beforeEach(() => setFontScale(1));

it.each([
  ['Waveform', 'waveform'],
  ['Histogram', 'histogram'],
  ['Vectorscope', 'vectorscope'],
  ['False color', 'falseColor'],
  ['Zebra', 'zebra'],
  ['Focus peaking', 'peaking'],
  ['Focus check', 'focusCheck'],
  ['Grid', 'grid'],
])('turns on only %s with its switch', (name, tool) => {
  const {getSettings} = renderSheet();

  fireEvent.press(screen.getByRole('switch', {name}));

  expect(getSettings()[tool]).toBe(true);
  expect(screen.getByRole('switch', {checked: true})).toHaveAccessibleName(
    name,
  );
});

it('turns on a scope from the list that large text shows', () => {
  setFontScale(2);
  const {getSettings} = renderSheet();

  fireEvent.press(screen.getByRole('switch', {name: 'Vectorscope'}));

  expect(getSettings().vectorscope).toBe(true);
});

it.each([
  ['Zebra threshold', {zebraIre: 96}],
  ['Peaking color', {peakingColor: 'blue'}],
  ['Peaking sensitivity', {peakingLevel: 'high'}],
  ['Grid type', {gridType: 'center'}],
])('steps %s up from its default', (name, expectedSettings) => {
  const {getSettings} = renderSheet({
    monitorSettings: {zebra: true, peaking: true, grid: true},
  });

  stepControl(name, 'increment');

  expect(getSettings()).toMatchObject(expectedSettings);
});

it.each([
  [70, 'decrement'],
  [100, 'increment'],
])('stops the zebra threshold at %i IRE', (zebraIre, actionName) => {
  const {getSettings} = renderSheet({monitorSettings: {zebra: true, zebraIre}});

  stepControl('Zebra threshold', actionName);

  expect(getSettings().zebraIre).toBe(zebraIre);
});

it.each([
  ['D-Log', /D-Log clips near 87 IRE/],
  ['D-Log M', /D-Log M can clip below this level/],
])(
  'warns that %s clips below the zebra threshold',
  (colorMode, expectedNote) => {
    renderSheet({
      monitorSettings: {zebra: true, zebraIre: 88},
      camera: {colorMode},
    });

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  },
);

it.each([
  ['D-Log', 87],
  ['Normal', 100],
])('has no clipping note for %s at %i IRE', (colorMode, zebraIre) => {
  renderSheet({monitorSettings: {zebra: true, zebraIre}, camera: {colorMode}});

  expect(screen.queryByText(/clip/)).toBeNull();
});

it('says that false color hides zebra', () => {
  renderSheet({monitorSettings: {zebra: true, falseColor: true}});

  expect(screen.getByText('Hidden while false color is on')).toBeOnTheScreen();
});

it('shows the legend only while false color is on', () => {
  renderSheet();
  expect(screen.queryByRole('img')).toBeNull();

  fireEvent.press(screen.getByRole('switch', {name: 'False color'}));

  expect(screen.getByRole('img', {name: /Pink 54 IRE/})).toBeOnTheScreen();
});

it('enters Clean view and closes', () => {
  const {store, onClose} = renderSheet();

  fireEvent.press(screen.getByRole('button', {name: 'Clean view'}));

  expect(selectIsCleanView(store.getState())).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

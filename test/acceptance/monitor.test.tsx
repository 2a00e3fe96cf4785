import {act} from '@testing-library/react-native';

import {setPreset} from '../../store/presets';
import {CameraSimulator} from '../simulator/CameraSimulator';
import {recordCommands} from '../simulator/recordCommands';
import {createPreset} from '../support/createPreset';
import {advanceTime} from '../support/fakeClock';
import {
  getVisibleScreen,
  pressButton,
  renderMonitor,
} from '../support/renderApp';
import {pressFingers, tapControl} from '../support/touchscreen';

const getButton = (name: string) =>
  getVisibleScreen().getByRole('button', {name});

it('Acceptance 7: EV stepping and reset', async () => {
  const {camera} = await renderMonitor();

  tapControl('EV');
  await pressButton('Increase EV');
  await pressButton('Increase EV');
  await advanceTime(2500);

  expect(getButton('EV')).toHaveTextContent('+0.7EV');
  expect(camera.settings.ev).toBe(2 / 3);

  await pressButton('Reset EV to 0.0');
  await advanceTime(2500);

  expect(getButton('EV')).toHaveTextContent('0.0EV');
  expect(camera.settings.ev).toBe(0);
});

it('Acceptance 8: Touch lock', async () => {
  const {camera, store} = await renderMonitor();
  act(() => {
    store.dispatch(setPreset(createPreset({pan: 20})));
  });
  tapControl('Touch lock');
  const commands = recordCommands(camera);

  const drag = pressFingers('Live view', {x: 100, y: 100});
  await drag.slideFingers(20, {x: 5});
  drag.releaseFingers();
  tapControl('Recall A');
  await advanceTime(1000);

  expect(commands).toEqual([]);

  const hold = pressFingers('Touch lock', {x: 20, y: 20});
  await advanceTime(1000);
  hold.releaseFingers();
  tapControl('Recall A');
  await advanceTime(3000);

  expect(getButton('Touch lock')).not.toBeSelected();
  expect(camera.getPose().pan).toBeCloseTo(20, 0);
});

it('Acceptance 9: Zoom limit', async () => {
  const camera = new CameraSimulator();
  camera.setPose({zoom: 3.9});
  await renderMonitor({camera});

  const pinch = pressFingers('Live view', {x: 180, y: 100}, {x: 210, y: 100});
  await pinch.slideFingers(30, {x: -5}, {x: 5});
  pinch.releaseFingers();
  await advanceTime(2500);

  expect(getVisibleScreen().getByLabelText('Zoom')).toHaveAccessibilityValue({
    text: '4.0×',
  });
  expect(camera.getPose().zoom).toBeCloseTo(4, 2);
});

import {fireEvent, screen, within} from '@testing-library/react-native';

import {setPreset} from '../../store/presets';
import {createPreset} from '../../test/support/createPreset';
import {
  launchConnectedStore,
  launchStore,
} from '../../test/support/launchStore';
import {advanceTime} from '../../test/support/fakeClock';
import {
  pressControl,
  pressSegment,
  renderScreen,
} from '../../test/support/renderScreen';
import {Presets} from './Presets';

const getCard = slot => within(screen.getByLabelText(`Preset ${slot}`));
const getLabelField = () => screen.getByPlaceholderText('Shot A');

/** Slot A holds "Wide" at pan 30; B and C are empty. */
async function renderPresets(launch = launchStore) {
  const app = await launch();
  app.store.dispatch(setPreset(createPreset({label: 'Wide', pan: 30})));
  return renderScreen(<Presets />, app);
}

async function typeLabel(text) {
  await renderPresets();
  pressControl('button', 'Rename A');
  fireEvent.changeText(getLabelField(), text);
}

it('says how to fill an empty slot', async () => {
  await renderPresets();

  expect(
    getCard('C').getByText('Frame a shot, then tap +C on the monitor.'),
  ).toBeVisible();
});

it('shows a recall’s progress, then marks the slot as the current shot', async () => {
  await renderPresets(launchConnectedStore);

  pressControl('button', 'Recall A');
  expect(getCard('A').getByRole('progressbar')).toBeVisible();
  await advanceTime(3000);

  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.getByLabelText('A, current shot')).toBeVisible();
});

it('disables Recall and offers Connect without a camera', async () => {
  const {services} = await renderPresets();
  expect(screen.getByRole('button', {name: 'Recall A'})).toBeDisabled();

  pressControl('button', 'Connect');

  expect(services.navigator.state.root).toBe('Connect');
});

it('shows a banner for as long as saving fails', async () => {
  const {storage} = await renderPresets();
  storage.isWriteFailing = true;
  pressControl('switch', 'EV');
  await advanceTime(4000);
  expect(screen.getByText(/Couldn’t save your changes/)).toBeVisible();

  storage.isWriteFailing = false;
  await advanceTime(1000);

  expect(screen.queryByText(/Couldn’t save your changes/)).toBeNull();
});

describe('Rename', () => {
  it.each([
    [' Host 🎙️ ', 'Host 🎙️'],
    ['   ', 'Shot A'],
  ])('saves "%s" as "%s"', async (text, expectedLabel) => {
    await typeLabel(text);

    pressControl('button', 'Save');

    expect(getCard('A').getByRole('heading')).toHaveTextContent(expectedLabel);
  });

  it('cuts 200 pasted characters to 12 in the field', async () => {
    await typeLabel('é'.repeat(200));

    expect(getLabelField()).toHaveDisplayValue('éééééééééééé');
    expect(screen.getByText('12/12')).toBeVisible();
  });

  it('keeps the label on Cancel', async () => {
    await typeLabel('Host');

    pressControl('button', 'Cancel');

    expect(getCard('A').getByRole('heading')).toHaveTextContent('Wide');
  });

  it('keeps the typed text on Android Back', async () => {
    await typeLabel('Host');

    fireEvent(getLabelField(), 'requestClose');

    expect(getLabelField()).toHaveDisplayValue('Host');
  });

  it('closes on Android Back when the text is unchanged', async () => {
    await typeLabel('Wide');

    fireEvent(getLabelField(), 'requestClose');

    expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
  });
});

describe('Clear', () => {
  it.each([
    ['Clear', 'Empty'],
    ['Cancel', 'Wide'],
  ])('answered with %s leaves the card "%s"', async (answer, expectedText) => {
    await renderPresets();
    pressControl('button', 'Clear A');

    fireEvent.press(
      within(screen.getByLabelText('Clear preset A?')).getByRole('button', {
        name: answer,
      }),
    );

    expect(getCard('A').getByText(expectedText)).toBeVisible();
  });
});

describe('preset settings', () => {
  it.each(['Rename A', 'Clear A'])(
    'Preset Lock answers %s with a toast and no dialog',
    async name => {
      await renderPresets();
      pressControl('switch', 'Preset Lock');

      pressControl('button', name);

      expect(screen.getByRole('alert')).toHaveTextContent('Presets are locked');
      expect(screen.queryByRole('button', {name: 'Cancel'})).toBeNull();
    },
  );

  it.each([
    ['EV', 'includeEv'],
    ['ISO', 'includeIso'],
    ['White balance', 'includeWb'],
    ['Shutter', 'includeShutter'],
    ['AF-S refocus', 'includeAf'],
  ])('the %s switch sets %s', async (name, field) => {
    const {store} = await renderPresets();

    pressControl('switch', name);

    expect(store.getState().presetSettings[field]).toBe(true);
  });

  it('the picker sets the recall time', async () => {
    const {store} = await renderPresets();

    await pressSegment('4 s');

    expect(store.getState().presetSettings.recallSeconds).toBe(4);
  });
});

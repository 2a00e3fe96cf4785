import {
  launchConnectedStore,
  launchStore,
} from '../../test/support/launchStore';
import {createVersion1Storage} from '../../test/support/storedData';
import {updateSettings} from '../settings';

it('applies the stored orientation lock at launch', async () => {
  const {services} = await launchStore({storage: createVersion1Storage()});

  expect(services.display.orientation).toBe('landscape');
});

it('applies a new orientation lock', async () => {
  const {store, services} = await launchStore();

  store.dispatch(updateSettings({orientation: 'portrait'}));

  expect(services.display.orientation).toBe('portrait');
});

it('lets the screen sleep before a camera is connected', async () => {
  const {services} = await launchStore();

  expect(services.display.isKeptAwake).toBe(false);
});

it('keeps the screen awake until streaming ends', async () => {
  const {services} = await launchConnectedStore();
  expect(services.display.isKeptAwake).toBe(true);

  services.connection.disconnect();

  expect(services.display.isKeptAwake).toBe(false);
});

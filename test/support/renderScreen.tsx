import {fireEvent, render, screen} from '@testing-library/react-native';

import {AppProviders} from '../../components/AppProviders';
import {advanceTime} from './fakeClock';
import {registerScreenClock} from './screenClock';

const SEGMENT_ANIMATION_MS = 500;

registerScreenClock();

export const pressControl = (role: string, name: string) =>
  fireEvent.press(screen.getByRole(role, {name}));

export async function pressSegment(label: string) {
  await advanceTime(SEGMENT_ANIMATION_MS);
  fireEvent.press(screen.getByText(label));
  await advanceTime(SEGMENT_ANIMATION_MS);
}

/** Renders one screen on an `app` from launchStore. It loads much less than renderApp does. */
export async function renderScreen(element, app) {
  render(
    <AppProviders store={app.store} services={app.services}>
      {element}
    </AppProviders>,
  );
  await advanceTime(0);
  return app;
}

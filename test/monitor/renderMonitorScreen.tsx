import {screen} from '@testing-library/react-native';
import {Profiler} from 'react';

import {Monitor} from '../../views/monitor/Monitor';
import {recordCommands} from '../simulator/recordCommands';
import {launchConnectedStore} from '../support/launchStore';
import {PORTRAIT, pressElement, setWindowSize} from '../support/renderApp';
import {renderScreen} from '../support/renderScreen';

export const getButton = (name: string) => screen.getByRole('button', {name});
export const pressButton = (name: string) => pressElement(getButton(name));

/** Renders Monitor alone, which is quicker than the whole app, over the real store and link. */
export async function renderMonitorScreen({
  windowSize = PORTRAIT,
  launch = launchConnectedStore,
  ...options
} = {}) {
  setWindowSize(windowSize);
  const app = await launch(options);
  const onRender = jest.fn();
  await renderScreen(
    <Profiler id="Monitor" onRender={onRender}>
      <Monitor />
    </Profiler>,
    app,
  );
  const commands = recordCommands(app.camera);
  const getCommands = (name: string) =>
    commands.filter(command => command.name === name);
  return {...app, commands, getCommands, onRender};
}

import type {CameraSimulatorOptions} from '../simulator/CameraSimulator';
import type {CommandName} from '../simulator/commands';
import {attachVideoSource} from './attachVideoSource';
import {
  connectLink,
  createSimulatedLink,
  runBluetoothSteps,
} from './connectLink';
import {advanceTime, waitForResult} from './fakeClock';

/** A link, its simulated camera and the app's video path, on Jest's fake timers. */
export function createLinkFixture(options?: CameraSimulatorOptions) {
  const {link, camera, transports} = createSimulatedLink(options);
  return {
    link,
    camera,
    transports,
    ...attachVideoSource(link),
    signal: new AbortController().signal,
    /** Returns a mock that listens to the link's event `name`. */
    spyOnEvent(name: Parameters<typeof link.events.on>[0]) {
      const listener = jest.fn();
      link.events.on(name, listener);
      return listener;
    },
    /** Returns a growing list of the times, counted from now, at which the camera receives `name`. */
    recordCommandTimes(name: CommandName) {
      const startMs = performance.now();
      const timesMs: number[] = [];
      camera.events.on('command', command => {
        if (command.name === name) {
          timesMs.push(performance.now() - startMs);
        }
      });
      return timesMs;
    },
  };
}

export async function createPairedLink(options?: CameraSimulatorOptions) {
  const fixture = createLinkFixture(options);
  await waitForResult(runBluetoothSteps(fixture.link, fixture.camera.identity));
  return fixture;
}

export async function createJoinedLink(options?: CameraSimulatorOptions) {
  const fixture = await createPairedLink(options);
  await waitForResult(fixture.link.readWifiCredentials(fixture.signal));
  await waitForResult(fixture.link.joinWifi(fixture.signal));
  return fixture;
}

export function createStreamingLink(options?: CameraSimulatorOptions) {
  return connectLink(createLinkFixture(options));
}

/** Advances by `durationMs` and returns the number of pictures decoded in that time. */
export async function countDecodedPictures(
  decoder: {inputCount: number},
  durationMs: number,
) {
  const initialCount = decoder.inputCount;
  await advanceTime(durationMs);
  return decoder.inputCount - initialCount;
}

import type {CameraSimulatorOptions} from '../simulator/CameraSimulator';
import type {CommandName} from '../simulator/commands';
import {attachVideoSource} from './attachVideoSource';
import {
  advanceUntilSettled,
  connectLink,
  createSimulatedLink,
  runBluetoothSteps,
} from './connectLink';

export const advanceTime = (durationMs: number) =>
  jest.advanceTimersByTimeAsync(durationMs);

export const settlePromise = <Result>(promise: Promise<Result>) =>
  advanceUntilSettled(promise, advanceTime);

/** A link, its simulated camera and the app's video path, on Jest's fake timers. */
export function createLinkFixture(options?: CameraSimulatorOptions) {
  // The cameras of earlier tests would otherwise keep running.
  jest.clearAllTimers();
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
  await settlePromise(runBluetoothSteps(fixture.link, fixture.camera.identity));
  return fixture;
}

export async function createJoinedLink(options?: CameraSimulatorOptions) {
  const fixture = await createPairedLink(options);
  await settlePromise(fixture.link.readWifiCredentials(fixture.signal));
  await settlePromise(fixture.link.joinWifi(fixture.signal));
  return fixture;
}

export function createStreamingLink(options?: CameraSimulatorOptions) {
  return connectLink(createLinkFixture(options), advanceTime);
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

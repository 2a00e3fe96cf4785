import {createNanoEvents} from 'nanoevents';

import {formatHex, parseHex} from '../../../test/support/hex';
import {STOP_GIMBAL_REQUEST} from '../commands/gimbalMotion';
import {STOP_ZOOM_REQUEST} from '../commands/zoom';
import {decodeDumlFrame} from '../duml/frame';
import {BleChannel} from './BleChannel';

const PUSH_HEX = '551204c70402211300042700000800006d1c';

async function openChannel() {
  const listeners = [];
  const writtenPayloads = [];
  const connection = {
    maximumWriteLength: 509,
    subscribeToNotifications: (_, listener) => listeners.push(listener),
    writeWithResponse: async () => {},
    writeWithoutResponse: async (_, value) =>
      writtenPayloads.push(formatHex(decodeDumlFrame(value).payload)),
  };
  const channel = new BleChannel(connection, createNanoEvents());
  channel.enableNotifications(new AbortController().signal);
  await jest.advanceTimersByTimeAsync(200);
  return {
    channel,
    writtenPayloads,
    sendNotification: hex => listeners[0](parseHex(hex)),
  };
}

function advanceWithPausedTimers(durationMs) {
  jest
    .spyOn(performance, 'now')
    .mockReturnValue(performance.now() + durationMs);
}

afterEach(() => jest.restoreAllMocks());

it('joins a frame that spans notifications', async () => {
  const {channel, sendNotification} = await openChannel();
  const onFrame = jest.fn();
  channel.events.on('frame', onFrame);

  [
    PUSH_HEX + PUSH_HEX.slice(0, 4),
    PUSH_HEX.slice(4, 20),
    PUSH_HEX.slice(20),
  ].forEach(sendNotification);

  expect(onFrame).toHaveBeenCalledTimes(2);
});

it('sends the keepalive on a notification while timers are paused', async () => {
  const {channel, sendNotification, writtenPayloads} = await openChannel();
  channel.startKeepalive();
  advanceWithPausedTimers(1000);

  sendNotification(PUSH_HEX);

  expect(writtenPayloads).toEqual(['0101']);
});

it('writes a queued stop on a notification while timers are paused', async () => {
  const {channel, sendNotification, writtenPayloads} = await openChannel();
  channel.sendRequest(STOP_GIMBAL_REQUEST);
  channel.sendRequest(STOP_ZOOM_REQUEST);
  advanceWithPausedTimers(120);

  sendNotification(PUSH_HEX);

  expect(writtenPayloads).toEqual(['00040000000400802200', 'ff000000']);
});

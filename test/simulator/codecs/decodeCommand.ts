import type {DumlFrame} from '../../../camera/osmo/duml/frame';
import {createDataView} from '../../../helpers/bytes';
import type {Command} from '../commands';
import type {ModelProfile} from '../profiles';
import {decodeText, hasBytesAt} from './bytes';
import {CAMERA_REQUESTS} from './cameraRequests';
import {ADDRESS} from './frames';
import {GIMBAL_REQUESTS} from './gimbalRequests';
import {
  defineConstantRequest,
  defineRequest,
  type RequestFormat,
} from './RequestFormat';

const DEVICE_REGISTRATION = `00415050${'00'.repeat(37)}02${'00'.repeat(
  8,
)}0208${'00'.repeat(10)}`;
const PRESENCE_REGISTRATION = '170046237c415050000000000002';
const LIVE_VIEW_ENABLE = '00040200000000000000';
const SUBSCRIPTION_KEY_OFFSET = 15;

function decodePairing(payload: Uint8Array): Command | false {
  const tokenOffset = 1 + payload[0];
  return (
    payload.length === tokenOffset + 1 + payload[tokenOffset] && {
      name: 'requestPairing',
      identifier: decodeText(payload.subarray(1, tokenOffset)),
      token: decodeText(payload.subarray(tokenOffset + 1)),
    }
  );
}

function decodeSubscription(
  payload: Uint8Array,
  view: DataView,
): Command | false {
  const key = payload.subarray(SUBSCRIPTION_KEY_OFFSET, -4);
  const isValid =
    key.length > 0 &&
    hasBytesAt(payload, 0, [2, 2, 0, 0]) &&
    view.getUint16(11, true) === key.length + 6 &&
    view.getUint16(13, true) === key.length;
  return isValid && {name: 'subscribe', key: decodeText(key)};
}

const REQUESTS_BY_RECEIVER: Record<number, RequestFormat[] | undefined> = {
  [ADDRESS.camera]: CAMERA_REQUESTS,
  [ADDRESS.gimbal]: GIMBAL_REQUESTS,
  [ADDRESS.wake]: [
    defineConstantRequest(0x002b, '0400', {name: 'wakeCamera'}),
    defineConstantRequest(0x002b, '0101', {name: 'keepAlive'}),
  ],
  [ADDRESS.wifi]: [
    defineRequest(0x0745, null, decodePairing),
    defineRequest(0x0746, 1, () => ({name: 'acknowledgeApproval'})),
    defineConstantRequest(0x0707, '', {name: 'readSsid'}),
    defineConstantRequest(0x070e, '', {name: 'readPassword'}),
  ],
  [ADDRESS.accessPoint]: [
    defineConstantRequest(0x5310, '00000000', {name: 'startAccessPoint'}),
  ],
  [ADDRESS.deviceRegistry]: [
    defineConstantRequest(0x0081, DEVICE_REGISTRATION, {
      name: 'registerDevice',
    }),
  ],
  [ADDRESS.gimbalRegistry]: [
    defineConstantRequest(0x03da, '05ffffffff', {name: 'registerGimbal'}),
  ],
  [ADDRESS.subscriptions]: [
    defineConstantRequest(0x0088, PRESENCE_REGISTRATION, {
      name: 'registerPresence',
    }),
    defineRequest(0x0099, null, decodeSubscription),
  ],
  [ADDRESS.encoder]: [
    defineConstantRequest(0x09a8, LIVE_VIEW_ENABLE, {
      name: 'enableLiveView',
      isFallback: false,
    }),
  ],
  [ADDRESS.fallbackEncoder]: [
    defineConstantRequest(0x09a8, LIVE_VIEW_ENABLE, {
      name: 'enableLiveView',
      isFallback: true,
    }),
  ],
};

export function decodeCommand(
  frame: DumlFrame,
  profile: ModelProfile,
): Command {
  const {receiver, commandSet, commandId, payload} = frame;
  const opcode = (commandSet << 8) | commandId;
  const formats = (REQUESTS_BY_RECEIVER[receiver] ?? []).filter(
    format => format.opcode === opcode,
  );
  const view = createDataView(payload);
  for (const {length, decode} of formats) {
    const command =
      (length === null || length === payload.length) &&
      decode(payload, view, profile);
    if (command) {
      return command;
    }
  }
  return {
    name: formats.length > 0 ? 'malformed' : 'unknown',
    commandSet,
    commandId,
  };
}

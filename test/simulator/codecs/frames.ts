import {type DumlFrame, encodeDumlFrame} from '../../../camera/osmo/duml/frame';

export const ADDRESS = {
  camera: 0x01,
  app: 0x02,
  gimbalRegistry: 0x03,
  gimbal: 0x04,
  battery: 0x05,
  wifi: 0x07,
  encoder: 0x08,
  accessPoint: 0x1c,
  subscriptions: 0x28,
  fallbackEncoder: 0x41,
  deviceRegistry: 0x48,
  wake: 0xf0,
};

export const FLAGS_REQUEST = 0x40;
const FLAGS_REPLY = 0xc0;
const FLAGS_GIMBAL_REPLY = 0x80;

export function encodeReplyFrame(
  request: DumlFrame,
  payload: readonly number[],
): Uint8Array {
  return encodeDumlFrame({
    ...request,
    sender: request.receiver,
    receiver: request.sender,
    flags:
      request.receiver === ADDRESS.gimbal ? FLAGS_GIMBAL_REPLY : FLAGS_REPLY,
    payload: Uint8Array.from(payload),
  });
}

import {startRateLoop} from '../../../helpers/rateLoop';
import {encodeText, encodeZeros} from '../duml/fields';
import {ADDRESS, createRequest, FLAGS} from '../duml/request';
import {createSubscriptionRequests} from '../telemetry/subscriptions';
import type {UdpChannel} from './UdpChannel';

/** The camera stops the video after 8 to 10 s without a heartbeat. */
const HEARTBEAT_INTERVAL_MS = 1000;

const DEVICE_INFO_REQUEST = createRequest(
  ADDRESS.appRegistration,
  0x0081,
  [
    0x00,
    ...encodeText('APP'),
    ...encodeZeros(37),
    0x02,
    ...encodeZeros(8),
    ...[0x02, 0x08],
    ...encodeZeros(10),
  ],
  {flags: FLAGS.replyBit},
);
const HEARTBEAT_REQUEST = createRequest(ADDRESS.subscriptions, 0x0088, [
  ...[0x17, 0x00, 0x46, 0x23, 0x7c],
  ...encodeText('APP'),
  ...encodeZeros(5),
  0x02,
]);
const GIMBAL_REGISTRATION_REQUEST = createRequest(
  ADDRESS.gimbalRegistration,
  0x03da,
  [0x05, 0xff, 0xff, 0xff, 0xff],
);

/** The list that is proven on hardware, of which the app reads only some keys. */
const SUBSCRIPTION_REQUESTS = createSubscriptionRequests([
  'camcap_mode_profile',
  'camcap_video_format',
  'camcap_fov',
  'camcap_iso',
  'camcap_shutter',
  'camcap_photo_storage_format',
  'camcap_color_mode',
  'cam_storage',
  'cam_status',
  'timecode_info',
  'cam_expo_param',
  'cam_video_param_v2',
  'cam_record_time',
  'cam_image_effect',
  'cam_lens_state',
  'cam_fov',
  'cam_audio_status_v2',
]);

const REGISTRATION_STEPS = [
  [DEVICE_INFO_REQUEST],
  [HEARTBEAT_REQUEST],
  [GIMBAL_REGISTRATION_REQUEST],
  SUBSCRIPTION_REQUESTS,
];

/** Restarts a video stream that stopped because the registration expired. */
export const RENEW_REGISTRATION_REQUESTS = [
  DEVICE_INFO_REQUEST,
  HEARTBEAT_REQUEST,
];

/** Registers and subscribes, then sends the heartbeat until `channel` closes. */
export function registerApp(channel: UdpChannel): void {
  channel.sendAck();
  for (const requests of REGISTRATION_STEPS) {
    requests.forEach(request => channel.sendRequest(request));
    channel.sendAck();
  }
  const stopHeartbeat = startRateLoop(HEARTBEAT_INTERVAL_MS, () =>
    channel.sendRequest(HEARTBEAT_REQUEST),
  );
  channel.events.on('close', stopHeartbeat);
}

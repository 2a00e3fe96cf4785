import {encodeText, encodeZeros} from '../duml/fields';
import {ADDRESS, createRequest, FLAGS, getCommand} from '../duml/request';
import {
  createSubscriptionRequests,
  parseSubscriptionPush,
  SUBSCRIPTION_COMMAND,
} from '../telemetry/subscriptions';
import {PARSED_SUBSCRIPTION_KEYS} from '../telemetry/TelemetryState';
import type {UdpChannel} from './UdpChannel';

/** The camera stops the video after 8 to 10 s without a heartbeat. */
const HEARTBEAT_INTERVAL_MS = 1000;
/** Longer than the period of the slowest push. */
const RESUBSCRIBE_INTERVAL_MS = 2500;
const RESUBSCRIBE_COUNT = 3;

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
const SUBSCRIPTION_KEYS = [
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
];
const SUBSCRIPTION_REQUESTS = createSubscriptionRequests(SUBSCRIPTION_KEYS);

/** The capability lists are optional: the model's defaults replace them. */
const REQUIRED_KEYS = PARSED_SUBSCRIPTION_KEYS.filter(
  key => !key.startsWith('camcap_'),
);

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

/** One lost subscription would leave its values, such as the zoom, unknown until the next handshake. */
function resendLostSubscriptions(channel: UdpChannel): void {
  const missingKeys = new Set(REQUIRED_KEYS);
  const unsubscribe = channel.events.on('frame', frame => {
    const push =
      getCommand(frame) === SUBSCRIPTION_COMMAND &&
      parseSubscriptionPush(frame.payload);
    if (push) {
      missingKeys.delete(push.key);
    }
  });
  let resendCount = 0;
  channel.repeatUntilClosed(RESUBSCRIBE_INTERVAL_MS, () => {
    for (const key of missingKeys) {
      channel.sendRequest(
        SUBSCRIPTION_REQUESTS[SUBSCRIPTION_KEYS.indexOf(key)],
      );
    }
    if (++resendCount === RESUBSCRIBE_COUNT) {
      missingKeys.clear();
      unsubscribe();
    }
  });
}

/** Registers and subscribes, then sends the heartbeat until `channel` closes. */
export function registerApp(channel: UdpChannel): void {
  channel.sendAck();
  for (const requests of REGISTRATION_STEPS) {
    requests.forEach(request => channel.sendRequest(request));
    channel.sendAck();
  }
  channel.repeatUntilClosed(HEARTBEAT_INTERVAL_MS, () =>
    channel.sendRequest(HEARTBEAT_REQUEST),
  );
  resendLostSubscriptions(channel);
}

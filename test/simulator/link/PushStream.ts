import {encodeDumlFrame} from '../../../camera/osmo/duml/frame';
import {concatenateBytes} from '../../../helpers/bytes';
import type {CameraBody} from '../body/CameraBody';
import {ADDRESS} from '../codecs/frames';
import {encodeRefusal, type Reply} from '../codecs/replies';
import {
  encodeAttitudePush,
  encodeBatteryPush,
  encodeFlipPush,
  encodeStatusPush,
  encodeStoragePush,
  encodeTrackingPush,
  type Push,
} from '../codecs/statusPushes';
import {
  encodeSubscriptionPush,
  SUBSCRIPTION_TOPICS,
  type SubscriptionTopic,
} from '../codecs/subscriptionPushes';
import type {TimerGroup} from '../TimerGroup';

const TICK_MS = 100;
const STATUS_PUSHES = [
  {periodMs: 100, encodePush: encodeAttitudePush},
  {periodMs: 100, encodePush: encodeFlipPush},
  {periodMs: 100, encodePush: encodeStatusPush},
  {periodMs: 500, encodePush: encodeStoragePush},
  {periodMs: 1000, encodePush: encodeBatteryPush},
];
/** Three tracking boxes in each cycle make 15 Hz. */
const TRACKING_CYCLE_MS = 200;
const TRACKING_DELAYS_MS = [1, 67, 134];
const POCKET_3_REJECTED_KEYS = ['camcap_video_format', 'camcap_shutter'];
const SUBSCRIPTION_ACCEPTED = new Array<number>(10).fill(0);

/** The unsolicited frames of one connection, until `timers` is cancelled. */
export class PushStream {
  private readonly subscriptions = new Map<
    string,
    {topic: SubscriptionTopic; dueMs: number}
  >();
  private readonly sequenceBySender = new Map<number, number>();
  private subscriptionPushCount = 0;
  private elapsedMs = 0;

  constructor(
    private readonly body: CameraBody,
    private readonly timers: TimerGroup,
    private readonly sendFrames: (frames: Uint8Array) => void,
  ) {
    timers.scheduleRepeating(TICK_MS, () => this.sendDuePushes());
  }

  addSubscription(key: string): Reply {
    if (
      this.body.profile.hasPocket3Firmware &&
      POCKET_3_REJECTED_KEYS.includes(key)
    ) {
      return encodeRefusal('unsupported');
    }
    const topic = SUBSCRIPTION_TOPICS.get(key);
    if (topic) {
      this.subscriptions.set(key, {topic, dueMs: 0});
    }
    return SUBSCRIPTION_ACCEPTED;
  }

  private sendDuePushes(): void {
    const {body, elapsedMs} = this;
    this.elapsedMs += TICK_MS;
    const pushes = STATUS_PUSHES.filter(
      ({periodMs}) => elapsedMs % periodMs === 0,
    ).map(({encodePush}) => encodePush(body));
    this.subscriptions.forEach((subscription, key) => {
      if (subscription.dueMs <= elapsedMs) {
        subscription.dueMs =
          elapsedMs +
          Math.max(
            subscription.topic.periodMs,
            body.faults.minimumPushPeriodMs,
          );
        const value = subscription.topic.encodeValue(body);
        pushes.push(
          encodeSubscriptionPush(key, value, this.subscriptionPushCount++),
        );
      }
    });
    if (elapsedMs % TRACKING_CYCLE_MS === 0 && body.tracker.getReportedBox()) {
      for (const delayMs of TRACKING_DELAYS_MS) {
        this.timers.scheduleOnce(delayMs, () => this.sendTrackingBox());
      }
    }
    this.sendFrames(
      concatenateBytes(pushes.map(push => this.encodeFrame(push))),
    );
  }

  private sendTrackingBox(): void {
    const box = this.body.tracker.getReportedBox();
    if (box) {
      this.sendFrames(this.encodeFrame(encodeTrackingPush(box)));
    }
  }

  private encodeFrame({
    sender,
    commandSet,
    commandId,
    payload,
  }: Push): Uint8Array {
    const sequence = ((this.sequenceBySender.get(sender) ?? 0) + 1) & 0xffff;
    this.sequenceBySender.set(sender, sequence);
    return encodeDumlFrame({
      sender,
      receiver: ADDRESS.app,
      sequence,
      flags: 0,
      commandSet,
      commandId,
      payload,
    });
  }
}

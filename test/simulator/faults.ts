import type {Refusal} from './codecs/replies';
import type {CommandName} from './commands';

/** The ways in which a camera that the official app holds can behave. */
type BusyBehaviour =
  | 'noAdvertisement'
  | 'connectUnanswered'
  | 'pairingUnanswered'
  | 'pairingDisconnects'
  | 'pairingRefused'
  | 'credentialsWithheld'
  | 'videoUnanswered';

export type CommandFault =
  | Refusal
  /** Neither executed nor answered. */
  | 'ignored'
  /** Executed, but not answered. */
  | 'replyLost'
  /** Answered with success, but not executed. */
  | 'notApplied';

/** What a client must send to end a video stall. */
export type StallRecovery = 'enable' | 'handshake';

/** Every field is read when it matters, so it can be assigned at any time. */
export interface CameraFaults {
  busy: BusyBehaviour | null;
  /** `prompt` and `silent` wait for `approvePairing`; only `prompt` says so in a reply. */
  approval: 'automatic' | 'prompt' | 'silent';
  /** Pairing is refused for this long after a paired BLE connection closed. */
  pairingCooldownMs: number;
  /** Never activated in the official app: pairs, but has no credentials or access point. */
  isUnactivated: boolean;
  /** The time from the start request to a visible network: up to 60 s on 5.8 GHz. */
  accessPointDelayMs: number;
  obeysBleCommands: boolean;
  sendsBlePushes: boolean;
  /** Whether a frame may span BLE writes, which is unknown for a real camera. */
  joinsBleWrites: boolean;
  /** A handshake made while this is set gets the earlier connection's window and no replies. */
  isConnectionHeld: boolean;
  commands: Partial<Record<CommandName, CommandFault>>;
  /** The time from a setting command to its effect. The reply takes 10 ms. */
  settingDelayMs: number;
  /** The age of a reported attitude; at most 2000. */
  telemetryLatencyMs: number;
  /** Each reported angle is off by a random amount of up to this. */
  attitudeNoiseDegrees: number;
  /** Subscribed values are pushed at most this often. */
  minimumPushPeriodMs: number;
  /** The time constant of the response to the stick, and the start delay of a timed move. */
  motorLagMs: number;
  /** Multiplies the stick speed table. */
  stickSpeedScale: number;
  /** Shifts native pitch, which refers to gravity, against tilt. */
  handleTiltDegrees: number;
  isSubjectLost: boolean;
  isOverheated: boolean;
  /** Null draws each delay from 25…167 ms. */
  keyframeDelayMs: number | null;
  /** Live view requests are ignored until the format changes, which clears this fault. */
  needsFormatChange: boolean;
  /** A format change stops video, while telemetry continues, until this recovery. */
  stallAfterFormatChange: StallRecovery | null;
  /** Video pauses for this long after each control command. */
  videoPauseAfterCommandMs: number;
}

export function createDefaultFaults(): CameraFaults {
  return {
    busy: null,
    approval: 'automatic',
    pairingCooldownMs: 0,
    isUnactivated: false,
    accessPointDelayMs: 0,
    obeysBleCommands: false,
    sendsBlePushes: true,
    joinsBleWrites: false,
    isConnectionHeld: false,
    commands: {},
    settingDelayMs: 20,
    telemetryLatencyMs: 250,
    attitudeNoiseDegrees: 0,
    minimumPushPeriodMs: 0,
    motorLagMs: 0,
    stickSpeedScale: 1,
    handleTiltDegrees: 0,
    isSubjectLost: false,
    isOverheated: false,
    keyframeDelayMs: null,
    needsFormatChange: false,
    stallAfterFormatChange: null,
    videoPauseAfterCommandMs: 0,
  };
}

import {clampValue, type Range} from '../../helpers/math';
import type {CameraParts} from '../control/CameraParts';
import {pollUntil} from '../control/pollUntil';
import type {Pose} from '../types';
import type {GimbalSettingsOverride} from './GimbalSettingsOverride';
import {isPoseMatch} from './poseMatch';
import type {MovePlan} from './PoseMove';

const REPORT_TIMEOUT_MS = 1000;

const REQUIRED_SETTINGS = {
  timed: {speed: 'fast', isTiltLocked: false},
  // The profile's stick speeds apply to the default speed only.
  closedLoop: {speed: 'default'},
} as const;

interface MoveRequest {
  pose: Pose;
  minimumDurationMs: number;
  signal: AbortSignal;
}

function clampToRange(value: number, {minimum, maximum}: Range): number {
  return clampValue(value, minimum, maximum);
}

/**
 * Chooses how to reach `pose` and gives the gimbal the settings for it.
 * Resolves null when the camera reports no attitude to start from.
 */
export async function prepareMove(
  {link, gimbal, publisher}: CameraParts,
  settingsOverride: GimbalSettingsOverride,
  {pose, minimumDurationMs, signal}: MoveRequest,
): Promise<MovePlan | null> {
  const settings = await settingsOverride.readSettings();
  await pollUntil(() => gimbal.getReport() !== null, {
    signal,
    timeoutMs: REPORT_TIMEOUT_MS,
  });
  const start = gimbal.getReport()?.attitude;
  if (start === undefined) {
    return null;
  }
  const profile = link.getGimbalProfile();
  const target = {
    pan: clampToRange(profile.unwrapPan(pose.pan), profile.panTravel),
    tilt: clampToRange(pose.tilt, profile.tiltTravel),
    zoom: pose.zoom,
  };
  // Outside follow mode, a timed move makes the head jump.
  const isTimedMoveSafe =
    profile.hasTimedMoves &&
    settings?.mode === 'follow' &&
    [start, target].every(
      ({tilt}) => tilt === clampToRange(tilt, profile.timedTiltRange),
    );
  const strategy = isTimedMoveSafe ? 'timed' : 'closedLoop';
  const hasSettings =
    settings !== null &&
    (await settingsOverride.overrideSettings(
      settings,
      REQUIRED_SETTINGS[strategy],
      signal,
    ));
  const zoom = publisher.getState().zoom ?? target.zoom;
  const isAtTarget = gimbal.isAtRest() && isPoseMatch({...start, zoom}, target);
  return {
    strategy: hasSettings ? strategy : 'closedLoop',
    start,
    target,
    minimumDurationMs: isAtTarget ? 0 : minimumDurationMs,
  };
}

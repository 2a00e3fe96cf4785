import type {Attitude} from '../../../camera/types';
import {wrapDegrees} from '../../../helpers/math';
import {GIMBAL_SPEEDS} from '../codecs/codes';
import {ACCEPTED, encodeRefusal, type Reply} from '../codecs/replies';
import type {Command, TimedMove} from '../commands';
import type {CameraBody} from './CameraBody';

const RECENTER_DURATION_MS = 1000;
const FPV_JUMP_DEGREES = 90;
const POCKET_3_HEADING_OFFSET = 37;
/** Two minutes of relative moves at 20 Hz disable the Pocket 3's gimbal control. */
const POCKET_3_RELATIVE_MOVE_LIMIT = 2400;
const SETTING_ACCEPTED = [0x00, 0x00];

/** Returns how far the firmware turns for an absolute target. */
function getMoveOffset(
  {gimbal, profile, settings}: CameraBody,
  target: TimedMove,
): Attitude {
  const {pan, tilt} = gimbal.getAttitude();
  const tiltOffset = gimbal.getNativePitch(tilt) - target.nativePitch;
  if (profile.hasPocket3Firmware) {
    return {
      pan: wrapDegrees(POCKET_3_HEADING_OFFSET - target.pan - pan),
      tilt: tiltOffset,
    };
  }
  const jump = settings.gimbalMode === 'fpv' ? FPV_JUMP_DEGREES : 0;
  // The shorter arc, even when it leads into the dead zone.
  return {
    pan: wrapDegrees(target.pan + jump - pan),
    tilt: wrapDegrees(tiltOffset),
  };
}

export function executeGimbalCommand(
  body: CameraBody,
  command: Command,
): Reply {
  const {gimbal, profile, settings} = body;
  if (
    profile.hasPocket3Firmware &&
    body.relativeMoveCount >= POCKET_3_RELATIVE_MOVE_LIMIT
  ) {
    return null;
  }
  const actionReply = profile.hasPocket3Firmware ? SETTING_ACCEPTED : ACCEPTED;
  switch (command.name) {
    case 'moveStick':
      gimbal.setStick(command);
      return null;
    case 'stopGimbal':
      gimbal.setStick({pan: 0, tilt: 0});
      return null;
    case 'moveToAngle':
      gimbal.startMove(getMoveOffset(body, command), command.durationMs);
      return null;
    case 'moveByAngle':
      body.relativeMoveCount++;
      gimbal.startMove(
        {pan: command.pan, tilt: -command.nativePitch},
        command.durationMs,
      );
      return null;
    case 'interruptMove':
      gimbal.cancelMove();
      return null;
    case 'recenterGimbal': {
      const {pan, tilt} = gimbal.getAttitude();
      gimbal.startMove({pan: -pan, tilt: -tilt}, RECENTER_DURATION_MS);
      return actionReply;
    }
    case 'flipGimbal':
      body.flipGimbal();
      return actionReply;
    case 'setGimbalMode':
      settings.gimbalMode = command.mode;
      return ACCEPTED;
    case 'setGimbalSpeed':
      settings.gimbalSpeed = command.speed;
      return SETTING_ACCEPTED;
    case 'setTiltLock':
      settings.isTiltLocked = command.isLocked;
      return SETTING_ACCEPTED;
    case 'readGimbalSettings': {
      const speedCode = GIMBAL_SPEEDS.encode(settings.gimbalSpeed);
      return [0, 1, 4, 1, Number(settings.isTiltLocked), 5, 1, speedCode];
    }
    default:
      return encodeRefusal('unsupported');
  }
}

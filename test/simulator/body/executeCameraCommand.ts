import {ACCEPTED, encodeRefusal, type Reply} from '../codecs/replies';
import type {Command} from '../commands';
import type {CameraBody} from './CameraBody';
import {executeSettingCommand} from './executeSettingCommand';

function executeRecordCommand(
  {recorder, settings}: CameraBody,
  {name, isRecording}: Extract<Command, {isRecording: boolean}>,
): Reply {
  const expectedName =
    settings.shootingMode === 'timelapse'
      ? 'setTimelapseRecording'
      : 'setRecording';
  if (name !== expectedName || settings.shootingMode === 'photo') {
    return encodeRefusal('wrongState');
  }
  if (isRecording && settings.storage !== 'available') {
    return encodeRefusal(
      settings.storage === 'full' ? 'cardFull' : 'cardMissing',
    );
  }
  if (isRecording && recorder.getState() !== 'idle') {
    return encodeRefusal('invalidValue');
  }
  recorder.setRecording(isRecording);
  return ACCEPTED;
}

/** Only the model's own way out of playback works there. */
function executeInPlayback(
  {profile, settings}: CameraBody,
  command: Command,
): Reply {
  const isExit = profile.hasPocket3Firmware
    ? command.name === 'switchView' && command.isStart
    : command.name === 'exitPlayback';
  settings.isPlayback = !isExit;
  return isExit ? ACCEPTED : encodeRefusal('unsupported');
}

export function executeCameraCommand(
  body: CameraBody,
  command: Command,
): Reply {
  const {lens, profile, settings, tracker} = body;
  if (settings.isPlayback) {
    return executeInPlayback(body, command);
  }
  switch (command.name) {
    case 'setZoom':
      lens.startZoom(command.zoom);
      return ACCEPTED;
    case 'setZoomRate':
      lens.startZoom(command.rate > 0 ? Infinity : 1, Math.abs(command.rate));
      return ACCEPTED;
    case 'stopZoom':
      lens.stopZoom();
      return ACCEPTED;
    case 'setRecording':
    case 'setTimelapseRecording':
      return executeRecordCommand(body, command);
    case 'selectSpotMetering': {
      const isRepeat = body.isSpotMetering;
      body.isSpotMetering = true;
      return isRepeat ? null : ACCEPTED;
    }
    case 'setMeteringPoint':
      return body.isSpotMetering ? ACCEPTED : null;
    case 'setTrackingBox':
      tracker.startTracking(command.box);
      return ACCEPTED;
    case 'clearTracking':
      tracker.clearTracking();
      return ACCEPTED;
    case 'readTrackingLock':
      return [0, Number(tracker.isLocked()), 0, 0];
    case 'readSelfieFlip':
      return [0, 0, 1, 0x38, 0, 1, Number(settings.isSelfieFlipOn)];
    case 'exitPlayback':
      return profile.hasPocket3Firmware
        ? encodeRefusal('unsupported')
        : ACCEPTED;
    case 'prepareRequest':
    case 'switchView':
      return ACCEPTED;
    default:
      return executeSettingCommand(body, command);
  }
}

import type {IsoSetting} from '../../../camera/types';
import {ACCEPTED, encodeRefusal, type Reply} from '../codecs/replies';
import {getShutterSeconds} from '../codecs/shutter';
import type {Command} from '../commands';
import type {CameraSettings} from '../settings';
import type {CameraBody} from './CameraBody';

/** Replies first and applies `changes` later, unless the exposure mode is not `requiredMode`. */
function acceptChanges(
  {faults, settings, timers}: CameraBody,
  changes: Partial<CameraSettings>,
  requiredMode?: CameraSettings['exposureMode'],
): Reply {
  timers.scheduleOnce(faults.settingDelayMs, () => {
    if (!requiredMode || settings.exposureMode === requiredMode) {
      Object.assign(settings, changes);
    }
  });
  return ACCEPTED;
}

function isIsoAllowed(
  {profile, settings}: CameraBody,
  iso: IsoSetting,
): boolean {
  if (iso === 'auto') {
    return settings.colorMode !== 'D-Log2';
  }
  switch (settings.colorMode) {
    case 'D-Log':
      return iso >= 400 && iso <= 6400;
    case 'D-Log2':
      return iso >= 100 && iso <= 3200;
    default:
      return profile.isoValues.includes(iso);
  }
}

export function executeSettingCommand(
  body: CameraBody,
  command: Command,
): Reply {
  const isIdle = body.recorder.getState() === 'idle';
  switch (command.name) {
    case 'setExposureMode':
      return acceptChanges(body, {exposureMode: command.mode});
    case 'setEv':
      return acceptChanges(body, {ev: command.ev}, 'auto');
    case 'setIso':
      return isIsoAllowed(body, command.iso)
        ? acceptChanges(body, {iso: command.iso}, 'manual')
        : encodeRefusal('invalidValue');
    case 'setShutter':
      return getShutterSeconds(command.shutter) >=
        body.profile.shortestShutterSeconds
        ? acceptChanges(body, {shutter: command.shutter}, 'manual')
        : encodeRefusal('invalidValue');
    case 'setWhiteBalance':
      return acceptChanges(body, {
        whiteBalance: command.whiteBalance,
        tint: command.tint,
      });
    case 'setFocusMode':
      return acceptChanges(body, {focusMode: command.mode});
    case 'setFocusPoint':
      if (!body.isSpotMetering) {
        return null;
      }
      body.lens.startAutofocus();
      return acceptChanges(body, {focusPoint: command.point});
    case 'setColorMode':
      return isIdle
        ? acceptChanges(body, {colorMode: command.mode})
        : encodeRefusal('wrongState');
    case 'setFormat':
      return isIdle && body.settings.shootingMode === 'video'
        ? acceptChanges(body, {
            format: command.format,
            frameRate: command.frameRate,
          })
        : encodeRefusal('wrongState');
    default:
      return encodeRefusal('unsupported');
  }
}

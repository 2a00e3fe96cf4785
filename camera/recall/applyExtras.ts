import type {CameraParts} from '../control/CameraParts';
import {
  runCommandSequence,
  type CommandStep,
} from '../control/runCommandSequence';
import type {Shot} from '../control/shot';

/**
 * Sends the exposure and white balance of `shot`. ISO and shutter apply in manual exposure only and
 * EV in automatic exposure only, so a shot stored in Auto does not freeze the values metered then.
 */
export async function applyExtras(
  {exposure, publisher}: CameraParts,
  shot: Shot,
  signal: AbortSignal,
): Promise<void> {
  const {exposureMode, iso, shutter, ev} = shot;
  const isManual =
    (exposureMode ?? publisher.getState().exposureMode) === 'manual';
  const whiteBalance =
    shot.whiteBalanceMode === 'auto' ? 'auto' : shot.whiteBalanceK;
  const steps: CommandStep[] = [];
  if (exposureMode !== null) {
    steps.push(() => exposure.setExposureMode(exposureMode));
  }
  if (isManual && iso !== null) {
    steps.push(() => exposure.setIso(iso));
  }
  if (isManual && shutter !== null) {
    steps.push(() => exposure.setShutter(shutter));
  }
  if (whiteBalance !== null) {
    steps.push(() => exposure.setWhiteBalance(whiteBalance));
  }
  if (!isManual && ev !== null) {
    steps.push(() => exposure.setEv(ev));
  }
  await runCommandSequence(steps, signal);
}

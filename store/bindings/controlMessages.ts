import type {CommandResult} from '../../camera/CameraLink';
import type {
  CameraFeature,
  ControlNotice,
} from '../../camera/control/CameraControl';
import {formatZoom} from '../../helpers/format';
import type {Toast} from '../toast';

const FEATURE_NAMES: Record<CameraFeature, string> = {
  zoom: 'Zoom',
  recenter: 'Recenter',
  exposureMode: 'Exposure mode',
  ev: 'EV',
  iso: 'ISO',
  shutter: 'Shutter',
  whiteBalance: 'White balance',
  focusMode: 'Focus mode',
  focusPoint: 'Focus point',
  tracking: 'Tracking',
  record: 'Recording',
};

function describeFailure(featureName: string, result: CommandResult): string {
  switch (result) {
    case 'unsupported':
      return `${featureName} isn’t supported on this camera`;
    case 'wrongState':
      return `${featureName} isn’t available in the camera’s current mode`;
    case 'invalidValue':
      return `${featureName} not changed — the camera refused it`;
    case 'cardMissing':
      return 'No card in the camera — insert one to record';
    case 'cardFull':
      return 'The card is full — free some space or swap it';
    case 'cardFaulty':
      return 'The camera can’t write to its card — try another';
    default:
      return `${featureName} — no answer from the camera`;
  }
}

function describeUnconfirmedChange(feature: CameraFeature): string {
  return feature === 'record'
    ? 'Recording didn’t start or stop — check the camera'
    : `${FEATURE_NAMES[feature]} not changed — the camera didn’t confirm it`;
}

/** A take that did not start or stop costs more than any other failure. */
function getFailureTone(feature: CameraFeature): Toast['tone'] {
  return feature === 'record' ? 'error' : 'warning';
}

export function createNoticeToast(notice: ControlNotice): Toast {
  switch (notice.type) {
    case 'commandFailed':
      return {
        tone: getFailureTone(notice.feature),
        text: describeFailure(FEATURE_NAMES[notice.feature], notice.result),
      };
    case 'changeUnconfirmed':
      return {
        tone: getFailureTone(notice.feature),
        text: describeUnconfirmedChange(notice.feature),
      };
    case 'zoomLimited':
      return {
        tone: 'info',
        text: `Zoom is limited to ${formatZoom(
          notice.maximumZoom,
        )} in this recording format`,
      };
    case 'zoomBlockedByColorMode':
      return {
        tone: 'warning',
        text: 'No zoom in D-Log2 — switch the camera to D-Log',
      };
    case 'evLimitedByShutter':
      return {
        tone: 'info',
        text: 'Shutter limit reached — release AE/AF lock to go further',
      };
    case 'lockFailed':
      return {
        tone: 'warning',
        text: 'The camera couldn’t lock exposure and focus',
      };
    case 'subjectNotFound':
      return {tone: 'warning', text: 'No subject found — draw the box again'};
    case 'trackingLost':
      return {tone: 'warning', text: 'Tracking lost the subject'};
  }
}

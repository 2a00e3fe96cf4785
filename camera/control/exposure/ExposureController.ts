import type {CommandResult} from '../../CameraLink';
import type {ExposureMode, IsoSetting, WhiteBalanceSetting} from '../../types';
import type {ControlContext} from '../ControlContext';
import {roundEv} from './stops';

/** Changes exposure and white balance, each as a pending setting. */
export class ExposureController {
  constructor(private readonly context: ControlContext) {}

  setExposureMode(mode: ExposureMode): Promise<CommandResult> {
    const {link, pendingSettings} = this.context;
    if (mode === 'auto') {
      pendingSettings.discardChange('iso');
      pendingSettings.discardChange('shutter');
    }
    return pendingSettings.applyChange({
      feature: 'exposureMode',
      fields: {exposureMode: mode},
      isConfirmedBy: ({exposureMode}) => exposureMode === mode,
      sendCommand: () => link.setExposureMode(mode),
    });
  }

  setEv(requestedEv: number): Promise<CommandResult> {
    const ev = roundEv(requestedEv);
    return this.context.pendingSettings.applyChange({
      feature: 'ev',
      fields: {ev},
      isConfirmedBy: telemetry => telemetry.ev === ev,
      sendCommand: () => this.context.link.setEv(ev),
    });
  }

  setIso(iso: IsoSetting): Promise<CommandResult> {
    return this.context.pendingSettings.applyChange({
      feature: 'iso',
      fields: iso === 'auto' ? {isoSetting: iso} : {isoSetting: iso, iso},
      isConfirmedBy: ({isoSetting}) => isoSetting === iso,
      sendCommand: () => this.context.link.setIso(iso),
    });
  }

  setShutter(shutter: string): Promise<CommandResult> {
    return this.context.pendingSettings.applyChange({
      feature: 'shutter',
      fields: {shutterSetting: shutter, shutter},
      isConfirmedBy: ({shutterSetting}) => shutterSetting === shutter,
      sendCommand: () => this.context.link.setShutter(shutter),
    });
  }

  setWhiteBalance(setting: WhiteBalanceSetting): Promise<CommandResult> {
    const {link, pendingSettings} = this.context;
    return pendingSettings.applyChange({
      feature: 'whiteBalance',
      fields:
        setting === 'auto'
          ? {whiteBalanceMode: 'auto'}
          : {whiteBalanceMode: 'custom', whiteBalanceK: setting},
      // A report can change one of the two fields alone, so this reads the whole telemetry.
      isConfirmedBy: () => {
        const {whiteBalanceMode, whiteBalanceK} = link.getTelemetry();
        return (
          setting === (whiteBalanceMode === 'auto' ? 'auto' : whiteBalanceK)
        );
      },
      sendCommand: () => link.setWhiteBalance(setting),
    });
  }
}

import type {Unsubscribe} from '../../../helpers/events';
import type {LinkError} from '../../LinkError';
import type {DiscoveredCamera} from '../../types';
import {MODEL_PROFILES} from '../models';
import {identifyModel} from './advertisement';
import type {BleAdvertisement, BleTransport} from './BleTransport';

const UNKNOWN_RSSI_DBM = -100;

/** Calls `onCamera` for each report of a supported camera, merged with that device's earlier reports. */
export function scanCameras(
  ble: BleTransport,
  onCamera: (camera: DiscoveredCamera) => void,
  onError: (error: LinkError) => void,
): Unsubscribe {
  const devices = new Map<string, Omit<BleAdvertisement, 'deviceId'>>();
  return ble.startScan(report => {
    const previous = devices.get(report.deviceId) ?? report;
    const name = report.name || previous.name;
    const manufacturerData =
      report.manufacturerData ?? previous.manufacturerData;
    const rssiDbm = report.rssiDbm ?? previous.rssiDbm;
    devices.set(report.deviceId, {name, manufacturerData, rssiDbm});

    const model = identifyModel(name, manufacturerData);
    if (model) {
      onCamera({
        id: report.deviceId,
        name: name || `Osmo ${model}`,
        model,
        verified: MODEL_PROFILES[model].verified,
        rssiDbm: rssiDbm ?? UNKNOWN_RSSI_DBM,
      });
    }
  }, onError);
}

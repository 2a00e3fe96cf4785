import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {DiscoveredCamera} from '../camera/types';
import type {BluetoothStatus} from '../services/device';

/** RSSI varies by a few dB between advertisements, which must not make the signal bars flicker. */
const RSSI_HYSTERESIS_DB = 5;

interface Discovery {
  /** Null until the system has been queried. */
  bluetoothStatus: BluetoothStatus | null;
  /** In order of discovery, so that no row moves under a finger. */
  nearbyCameras: DiscoveredCamera[];
}

const initialState: Discovery = {bluetoothStatus: null, nearbyCameras: []};

export const discoverySlice = createSlice({
  name: 'discovery',
  initialState,
  reducers: {
    setBluetoothStatus: (state, action: PayloadAction<BluetoothStatus>) => {
      state.bluetoothStatus = action.payload;
    },
    updateNearbyCamera: (state, action: PayloadAction<DiscoveredCamera>) => {
      const {rssiDbm, ...identity} = action.payload;
      const camera = state.nearbyCameras.find(({id}) => id === identity.id);
      if (camera === undefined) {
        state.nearbyCameras.push({...identity, rssiDbm});
        return;
      }
      Object.assign(camera, identity);
      if (Math.abs(rssiDbm - camera.rssiDbm) >= RSSI_HYSTERESIS_DB) {
        camera.rssiDbm = rssiDbm;
      }
    },
    clearNearbyCameras: state => {
      state.nearbyCameras = [];
    },
  },
  selectors: {
    selectBluetoothStatus: state => state.bluetoothStatus,
    selectIsBluetoothBlocked: ({bluetoothStatus}) =>
      bluetoothStatus === 'denied' || bluetoothStatus === 'off',
    selectNearbyCameras: state => state.nearbyCameras,
  },
});

export const {setBluetoothStatus, updateNearbyCamera, clearNearbyCameras} =
  discoverySlice.actions;
export const {
  selectBluetoothStatus,
  selectIsBluetoothBlocked,
  selectNearbyCameras,
} = discoverySlice.selectors;

import AsyncStorage from '@react-native-async-storage/async-storage';

import type {DeviceServices} from '../services/Services';
import {haptics} from './haptics';
import {lifecycle} from './lifecycle';
import {createScopeWorker} from './scopeWorker';
import {sharing} from './sharing';
import {SystemDisplay} from './SystemDisplay';

/** The device services that work without a radio, and so also in an emulator. */
export function createDeviceServices(): Omit<DeviceServices, 'permissions'> {
  return {
    // iOS excludes the default storage from backups, unlike one from createAsyncStorage.
    storage: AsyncStorage,
    lifecycle,
    display: new SystemDisplay(),
    haptics,
    sharing,
    scopeWorker: createScopeWorker(),
  };
}

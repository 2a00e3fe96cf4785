import type {FC} from 'react';

import type {ScreenName} from '../services/Navigator';
import {Connect} from './connect/Connect';
import {ConnectionLog} from './connection-log/ConnectionLog';
import {Legal} from './legal/Legal';
import {Monitor} from './monitor/Monitor';
import {Onboarding} from './onboarding/Onboarding';
import {Presets} from './presets/Presets';
import {Settings} from './settings/Settings';

export const SCREENS: Record<ScreenName, FC> = {
  Onboarding,
  Connect,
  Monitor,
  Presets,
  Settings,
  Legal,
  ConnectionLog,
};

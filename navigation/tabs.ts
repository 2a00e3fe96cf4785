import type {ImageRequireSource} from 'react-native';

import type {TabScreen} from '../services/Navigator';

export const TABS: Record<
  TabScreen,
  {title: string; icon: ImageRequireSource}
> = {
  Monitor: {title: 'Monitor', icon: require('../assets/tab-icons/monitor.png')},
  Presets: {title: 'Presets', icon: require('../assets/tab-icons/presets.png')},
  Settings: {
    title: 'Settings',
    icon: require('../assets/tab-icons/settings.png'),
  },
};

import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {closePanel, selectOpenSheet} from '../../store/monitor';
import {ToolsSheet} from '../tools/ToolsSheet';
import {DetailsSheet} from './details/DetailsSheet';
import {ExposureSheet} from './exposure/ExposureSheet';
import {getRectStyle} from './layout/getRectStyle';
import {useMonitorLayout} from './layout/useMonitorLayout';
import {LiveView} from './live-view/LiveView';
import {Padlock} from './lock/Padlock';
import {TouchLockGuard} from './lock/TouchLockGuard';
import {MonitorControls} from './MonitorControls';
import {MonitorOverlays} from './MonitorOverlays';
import {getBannerHeight, useBanners} from './notices/useBanners';
import {RestoreButton} from './RestoreButton';
import {TopBar} from './top-bar/TopBar';
import {useFullScreen} from './useFullScreen';

const SHEETS = {
  tools: ToolsSheet,
  exposure: ExposureSheet,
  details: DetailsSheet,
};

export const Monitor: FC = () => {
  const dispatch = useAppDispatch();
  const banners = useBanners();
  const {layout, onLayout} = useMonitorLayout(getBannerHeight(banners));
  const openSheet = useAppSelector(selectOpenSheet);
  const OpenSheet = openSheet && SHEETS[openSheet];
  useFullScreen();

  return (
    <View onLayout={onLayout} style={styles.screen}>
      <TouchLockGuard>
        <LiveView rect={layout.liveView} />
        {layout.controls && <MonitorControls layout={layout.controls} />}
        {layout.topBar && <TopBar layout={layout.topBar} />}
        <MonitorOverlays layout={layout.overlays} banners={banners} />
        {layout.restoreButton && <RestoreButton rect={layout.restoreButton} />}
        {layout.sheet && OpenSheet && (
          <View style={getRectStyle(layout.sheet)}>
            <OpenSheet onClose={() => dispatch(closePanel())} />
          </View>
        )}
      </TouchLockGuard>
      {layout.topBar && <Padlock rect={layout.topBar.padlock} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.monitor},
});

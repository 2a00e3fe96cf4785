import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {ToastBar} from '../../components/ToastBar';
import {useIsLandscape} from '../../components/useIsLandscape';
import {useAppSelector} from '../../store/hooks';
import {selectIsCleanView} from '../../store/monitor';
import {FalseColorLegend} from '../tools/FalseColorLegend';
import {ScopePanels} from '../tools/ScopePanels';
import {getRectStyle} from './layout/getRectStyle';
import type {OverlayLayout} from './layout/types';
import {selectHasLegend} from './layout/useMonitorLayout';
import {BannerRow} from './notices/BannerRow';
import {PictureBadges} from './notices/PictureBadges';
import type {Banners} from './notices/useBanners';
import {overlayStyles} from './overlayStyles';
import {StatusPanel} from './status/StatusPanel';

interface MonitorOverlaysProps {
  layout: OverlayLayout;
  banners: Banners;
}

/** Banners, status message, badges, scopes, legend and toast, each in its own rectangle. */
export const MonitorOverlays: FC<MonitorOverlaysProps> = ({
  layout,
  banners,
}) => {
  const hasLegend = useAppSelector(selectHasLegend);
  const isCleanView = useAppSelector(selectIsCleanView);
  const isLandscape = useIsLandscape();

  return (
    <>
      <BannerRow rect={layout.banner} {...banners} />
      <StatusPanel rect={layout.status} />
      <PictureBadges rect={layout.badges} />
      <ScopePanels rects={layout.scopes} />
      {hasLegend && <FalseColorLegend style={getRectStyle(layout.legend)} />}
      {!isCleanView && (
        <View
          style={[
            getRectStyle(layout.toast),
            overlayStyles.pointerEventsBoxNone,
            styles.toastRow,
          ]}>
          <ToastBar style={isLandscape && styles.fittedToast} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  toastRow: {justifyContent: 'center'},
  fittedToast: {alignSelf: 'center', minWidth: 200, maxWidth: '100%'},
});

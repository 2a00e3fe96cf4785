import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useIsLandscape} from '../../../components/useIsLandscape';
import type {Rect} from '../../../helpers/geometry';
import {getRectStyle} from '../layout/getRectStyle';
import {SMALL_GAP} from '../layout/metrics';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {Banner, type BannerProps} from './Banner';
import type {Banners, Warning} from './useBanners';

const texts = messages.banners;
const WARNING_BANNERS: Record<Warning, BannerProps> = {
  overheat: {tone: 'danger', icon: 'fire', text: texts.overheat},
  needsWifi: {tone: 'caution', icon: 'wifi', text: texts.needsWifi},
  heatReminder: {tone: 'caution', icon: 'fire', text: texts.heatReminder},
};

interface BannerRowProps extends Banners {
  rect: Rect;
}

/** One row: beside a warning, the experimental banner shortens to one word. */
export const BannerRow: FC<BannerRowProps> = ({
  rect,
  warning,
  isExperimental,
  dismissHeatReminder,
}) => {
  const mainStyle = [styles.main, !useIsLandscape() && styles.fullWidth];
  const isDismissible = warning === 'heatReminder';
  useAnnouncement(warning && WARNING_BANNERS[warning].text);

  return (
    <View
      style={[
        getRectStyle(rect),
        isDismissible
          ? overlayStyles.pointerEventsBoxNone
          : overlayStyles.pointerEventsNone,
        styles.row,
      ]}>
      {warning && (
        <Banner {...WARNING_BANNERS[warning]} style={mainStyle}>
          {isDismissible && (
            <Touchable
              aria-label={texts.dismiss}
              onPress={dismissHeatReminder}
              style={[overlayStyles.centered, styles.dismissButton]}>
              <Icon name="close" size={14} color="accent" />
            </Touchable>
          )}
        </Banner>
      )}
      {isExperimental && (
        <Banner
          tone="caution"
          icon="experiment"
          text={warning ? texts.experimentalShort : texts.experimental}
          style={!warning && mainStyle}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SMALL_GAP},
  main: {flexShrink: 1},
  fullWidth: {flexGrow: 1},
  dismissButton: {marginLeft: -6, marginRight: -10},
});

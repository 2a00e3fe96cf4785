import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../../components/useAnnouncement';
import {formatZoom} from '../../../helpers/format';
import type {Rect} from '../../../helpers/geometry';
import {useAppSelector} from '../../../store/hooks';
import {selectMonitorSettings} from '../../../store/monitorSettings';
import {getRectStyle} from '../layout/getRectStyle';
import {BADGE_HEIGHT, SMALL_GAP} from '../layout/metrics';
import {FOCUS_CHECK_MAGNIFICATION} from '../live-view/pictureTransform';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {
  selectIsPictureShown,
  selectMonitorStatus,
} from '../status/monitorStatus';
import {Banner} from './Banner';

const MAGNIFICATION_TEXT = formatZoom(FOCUS_CHECK_MAGNIFICATION);

/** Says when the picture on the screen is not what the camera sees now. */
export const PictureBadges: FC<{rect: Rect}> = ({rect}) => {
  const isFrozen = useAppSelector(selectMonitorStatus) === 'frozen';
  const isMagnified = useAppSelector(
    state =>
      selectIsPictureShown(state) && selectMonitorSettings(state).focusCheck,
  );
  useAnnouncement(isFrozen ? messages.liveView.frozen : undefined);

  return (
    <View
      style={[getRectStyle(rect), overlayStyles.pointerEventsNone, styles.row]}>
      {isFrozen && (
        <Banner
          tone="danger"
          icon="pause-circle"
          text={messages.liveView.frozen}
          style={styles.badge}
        />
      )}
      {isMagnified && (
        <Banner
          tone="active"
          icon="zoom-in"
          text={MAGNIFICATION_TEXT}
          label={messages.liveView.formatFocusCheck(MAGNIFICATION_TEXT)}
          style={styles.badge}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    justifyContent: 'center',
    gap: SMALL_GAP,
  },
  badge: {height: BADGE_HEIGHT, paddingLeft: 6},
});

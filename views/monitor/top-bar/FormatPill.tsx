import type {FC} from 'react';
import {View} from 'react-native';

import {selectIsControlAvailable} from '../../../store/connection';
import {useAppSelector} from '../../../store/hooks';
import {ControlText} from '../ControlText';
import {selectCardTimeText, selectFormatText} from '../details/recordingText';
import {overlayStyles} from '../overlayStyles';

/** The recording format and the time left on the card. */
export const FormatPill: FC = () => {
  const isReporting = useAppSelector(selectIsControlAvailable);
  const formatText = useAppSelector(selectFormatText);
  const cardTimeText = useAppSelector(selectCardTimeText);
  if (!isReporting || formatText === null) {
    return null;
  }
  return (
    <View
      style={[
        overlayStyles.surface,
        overlayStyles.pill,
        overlayStyles.pointerEventsNone,
      ]}>
      <ControlText variant="smallNumber">
        {`${formatText} · ${cardTimeText}`}
      </ControlText>
    </View>
  );
};

import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {EV_RANGE} from '../../../camera/types';
import {Adjustable} from '../../../components/Adjustable';
import {AppText} from '../../../components/AppText';
import {formatEv} from '../../../helpers/format';
import {colors, MINIMUM_TOUCH_SIZE} from '../../../helpers/theme';
import {useCameraValue} from '../../../store/hooks';
import {messages} from '../messages';
import {TouchArea} from '../touch/TouchArea';
import {EV_STEPS_PER_STOP, type EvControl} from './useEvControl';

const VERTICAL_PADDING = 8;
const TOP_STEP = EV_RANGE.maximum * EV_STEPS_PER_STOP;
const BOTTOM_STEP = EV_RANGE.minimum * EV_STEPS_PER_STOP;
/** From the top down. */
const TICK_EVS = Array.from(
  {length: TOP_STEP - BOTTOM_STEP + 1},
  (_, index) => (TOP_STEP - index) / EV_STEPS_PER_STOP,
);

const Tick: FC<{ev: number; isCurrent: boolean}> = ({ev, isCurrent}) => {
  const isWholeStop = Number.isInteger(ev);
  return (
    <View style={styles.tickRow}>
      {isWholeStop && (
        <AppText
          variant="smallNumber"
          color={isCurrent ? 'accent' : 'text'}
          allowFontScaling={false}
          style={styles.tickLabel}>
          {formatEv(ev).replace('.0', '')}
        </AppText>
      )}
      <View
        style={[
          styles.tick,
          isWholeStop && styles.wholeStopTick,
          isCurrent && styles.marker,
        ]}
      />
    </View>
  );
};

interface EvRulerProps {
  height: number;
  evControl: EvControl;
}

/** The marker follows a drag from anywhere on the ruler; a stray tap changes nothing. */
export const EvRuler: FC<EvRulerProps> = ({height, evControl}) => {
  const currentEv = useCameraValue('ev');
  const tickDistance = (height - 2 * VERTICAL_PADDING) / TICK_EVS.length;
  return (
    <Adjustable
      label={messages.ev.ruler}
      valueText={formatEv(currentEv)}
      onStep={evControl.stepEv}>
      <TouchArea
        handlers={evControl.createDragHandlers(tickDistance)}
        style={styles.ruler}>
        {TICK_EVS.map(ev => (
          <Tick key={ev} ev={ev} isCurrent={ev === currentEv} />
        ))}
      </TouchArea>
    </Adjustable>
  );
};

const styles = StyleSheet.create({
  ruler: {
    flex: 1,
    width: MINIMUM_TOUCH_SIZE,
    paddingVertical: VERTICAL_PADDING,
  },
  tickRow: {flex: 1, alignItems: 'flex-end', justifyContent: 'center'},
  tickLabel: {position: 'absolute', right: 25, fontSize: 11, lineHeight: 14},
  tick: {
    width: 8,
    height: 1,
    marginRight: 4,
    backgroundColor: colors.textSecondary,
  },
  wholeStopTick: {width: 14, height: 1.5, backgroundColor: colors.text},
  marker: {
    width: 22,
    height: 4,
    marginRight: 0,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
});

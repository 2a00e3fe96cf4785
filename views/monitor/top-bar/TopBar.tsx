import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../../services/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {togglePanel} from '../../../store/monitor';
import {selectIsAnyToolEnabled} from '../../../store/monitorSettings';
import {getRectStyle} from '../layout/getRectStyle';
import {GAP, SMALL_GAP} from '../layout/metrics';
import type {TopBarLayout} from '../layout/types';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {RoundButton} from '../RoundButton';
import {FormatPill} from './FormatPill';
import {RecordButton} from './RecordButton';
import {StatusButton} from './StatusButton';

/** The widths of the indicator area from which the word REC and the model's name fit. */
const RECORD_LABEL_WIDTH = 264;
const MODEL_NAME_WIDTH = 500;

/** Leaves the padlock's rectangle empty: that button is outside TouchLockGuard. */
export const TopBar: FC<{layout: TopBarLayout}> = ({layout}) => {
  const {indicators, tabButtons, toolsButton} = layout;
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  const isAnyToolEnabled = useAppSelector(selectIsAnyToolEnabled);

  return (
    <>
      <View
        style={[
          getRectStyle(indicators),
          overlayStyles.pointerEventsBoxNone,
          styles.row,
        ]}>
        <View style={[overlayStyles.pointerEventsBoxNone, styles.statusGroup]}>
          <StatusButton showsModel={indicators.width >= MODEL_NAME_WIDTH} />
          {tabButtons && <FormatPill />}
        </View>
        <RecordButton isNarrow={indicators.width < RECORD_LABEL_WIDTH} />
      </View>
      {tabButtons && (
        <>
          <RoundButton
            label={messages.topBar.presets}
            icon="appstore"
            onPress={() => navigator.selectTab('Presets')}
            style={getRectStyle(tabButtons.presets)}
          />
          <RoundButton
            label={messages.topBar.settings}
            icon="setting"
            onPress={() => navigator.selectTab('Settings')}
            style={getRectStyle(tabButtons.settings)}
          />
        </>
      )}
      <RoundButton
        label={messages.topBar.tools}
        icon="sliders"
        isActive={isAnyToolEnabled}
        aria-selected={isAnyToolEnabled}
        onPress={() => dispatch(togglePanel('tools'))}
        style={getRectStyle(toolsButton)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SMALL_GAP},
  // A format pill that does not fit wraps onto a hidden line; the camera's details also show it.
  statusGroup: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
    overflow: 'hidden',
  },
});

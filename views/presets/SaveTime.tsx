import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {type ColorRole, fontScaleLimits} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import {selectVisibleScreen} from '../../store/visibleScreen';
import {formatSaveTime} from './formatPreset';

interface SaveTimeProps {
  savedAt: string;
  color: ColorRole;
}

export const SaveTime: FC<SaveTimeProps> = ({savedAt, color}) => {
  // The tab stays mounted past midnight, so "Today" is computed again each time that it is shown.
  useAppSelector(state => selectVisibleScreen(state) === 'Presets');
  return (
    <AppText
      variant="secondary"
      color={color}
      maxFontSizeMultiplier={fontScaleLimits.fixed}
      style={styles.text}>
      {formatSaveTime(savedAt, new Date())}
    </AppText>
  );
};

const styles = StyleSheet.create({text: {fontSize: 12}});

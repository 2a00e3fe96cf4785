import type {FC} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AppText} from '../../components/AppText';
import {colors, radii} from '../../helpers/theme';
import {FALSE_COLOR_BANDS} from '../../scopes/falseColor';
import {scopeColors} from '../../scopes/palette';
import {useAppSelector} from '../../store/hooks';
import {selectMonitorSettings} from '../../store/monitorSettings';
import {messages} from './messages';

const ACCESSIBILITY_LABEL = [
  messages.legend,
  ...FALSE_COLOR_BANDS.map(
    ({name, nominalIre}) =>
      `${messages.bandNames[name]} ${messages.formatIre(nominalIre)}`,
  ),
].join(', ');

export const FalseColorLegend: FC<{style?: StyleProp<ViewStyle>}> = ({
  style,
}) => {
  const {falseColor} = useAppSelector(selectMonitorSettings);
  if (!falseColor) {
    return null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={ACCESSIBILITY_LABEL}
      style={[styles.legend, style]}>
      {FALSE_COLOR_BANDS.map(({name, color, nominalIre}) => (
        <View key={name} style={styles.band}>
          <View style={[styles.swatch, {backgroundColor: color}]} />
          <AppText variant="smallNumber" allowFontScaling={false}>
            {nominalIre}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="textSecondary" allowFontScaling={false}>
        {messages.ire}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    backgroundColor: scopeColors.panel,
    borderColor: colors.overlayBorder,
    borderRadius: radii.scope,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  band: {flexDirection: 'row', alignItems: 'center', gap: 4},
  swatch: {width: 10, height: 10, borderRadius: 3},
});

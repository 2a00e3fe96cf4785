import type {FC, PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {fontScaleLimits} from '../helpers/theme';
import {AppText} from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Drawn after the title. */
  accessory?: ReactNode;
}

export const Section: FC<SectionProps> = ({title, accessory, children}) => (
  <View style={styles.section}>
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="section"
        color="textSecondary"
        maxFontSizeMultiplier={fontScaleLimits.compact}>
        {title}
      </AppText>
      {accessory}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: 8},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
  },
});

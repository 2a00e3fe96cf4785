import type {FC, PropsWithChildren, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AppText} from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Drawn after the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const Section: FC<SectionProps> = ({
  title,
  accessory,
  style,
  children,
}) => (
  <View style={[styles.section, style]}>
    <View style={styles.header}>
      <AppText role="heading" variant="section" color="textSecondary">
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

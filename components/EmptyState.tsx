import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorRole} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  iconColor?: ColorRole;
  title: string;
  description: string;
}

/** Explains why there is nothing to show. Its child is the button that resolves it. */
export const EmptyState: FC<EmptyStateProps> = ({
  icon,
  iconColor = 'textSecondary',
  title,
  description,
  children,
}) => (
  <View style={styles.container}>
    <Icon name={icon} size={28} color={iconColor} />
    <AppText variant="strong" style={[styles.text, styles.title]}>
      {title}
    </AppText>
    <AppText variant="secondary" color="textSecondary" style={styles.text}>
      {description}
    </AppText>
    {children && <View style={styles.action}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 20,
    paddingVertical: 28,
  },
  text: {textAlign: 'center'},
  title: {marginTop: 4},
  action: {marginTop: 12},
});

import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {useIsWindowShort} from '../../components/useIsWindowShort';
import {colors, radii} from '../../helpers/theme';

interface NoticeCardProps {
  icon: IconName;
  tone: 'accent' | 'error' | 'info';
  title: string;
  description: string;
}

export const NoticeCard: FC<NoticeCardProps> = ({
  icon,
  tone,
  title,
  description,
}) => {
  const isWindowShort = useIsWindowShort();
  return (
    <Card style={[styles.card, isWindowShort && styles.compactCard]}>
      <View style={[styles.icon, {backgroundColor: colors[`${tone}Surface`]}]}>
        <Icon name={icon} size={22} color={tone} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="button">
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.description}>
          {description}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 14, padding: 16},
  compactCard: {paddingVertical: 12},
  icon: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  text: {flex: 1, gap: 4},
  description: {fontSize: 14, lineHeight: 19},
});

import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {CARD_PADDING} from '../../helpers/theme';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';

const ICON_SIZE = 20;
const ICON_GAP = 12;

interface NoticeRowProps {
  icon: IconName;
  title: string;
  text: string;
}

export const NoticeRow: FC<NoticeRowProps> = ({icon, title, text}) => (
  <View style={styles.row}>
    <View style={styles.header}>
      <Icon name={icon} size={ICON_SIZE} color="textSecondary" />
      <AppText role="heading" variant="strong" style={styles.title}>
        {title}
      </AppText>
    </View>
    <AppText variant="secondary" color="textSecondary" style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {gap: 4, padding: CARD_PADDING},
  header: {flexDirection: 'row', alignItems: 'center', gap: ICON_GAP},
  title: {flex: 1},
  text: {marginLeft: ICON_SIZE + ICON_GAP},
});

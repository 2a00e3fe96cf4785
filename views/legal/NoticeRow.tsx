import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';

interface NoticeRowProps {
  icon: IconName;
  title: string;
  text: string;
}

export const NoticeRow: FC<NoticeRowProps> = ({icon, title, text}) => (
  <View style={styles.row}>
    <Icon name={icon} color="textSecondary" />
    <View style={styles.texts}>
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {text}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, padding: 14},
  texts: {flex: 1, gap: 4},
});

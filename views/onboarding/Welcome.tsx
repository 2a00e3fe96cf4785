import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {fontScaleLimits} from '../../helpers/theme';
import {messages} from './messages';

export const Welcome: FC<{hasIcon: boolean}> = ({hasIcon}) => (
  <View style={styles.welcome}>
    {hasIcon && (
      <Image
        aria-hidden
        source={require('../../assets/app-icon.png')}
        style={styles.appIcon}
      />
    )}
    <AppText role="heading" variant="title">
      {messages.title}
    </AppText>
    <AppText
      color="textSecondary"
      maxFontSizeMultiplier={fontScaleLimits.compact}
      style={styles.introduction}>
      {messages.introduction}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  welcome: {gap: 8},
  appIcon: {width: 60, height: 60, marginBottom: 12},
  introduction: {fontSize: 16, lineHeight: 22},
});

import type {FC} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ToastBar} from '../../components/ToastBar';
import {colors, fontScaleLimits} from '../../helpers/theme';
import {useServices} from '../../services/ServicesContext';
import {selectLogEntries} from '../../store/connectionLog';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {showToast} from '../../store/toast';
import {formatLog} from './formatLog';
import {LogRow} from './LogRow';
import {messages} from './messages';

const Divider: FC = () => <View style={styles.divider} />;

export const ConnectionLog: FC = () => {
  const {navigator, sharing} = useServices();
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectLogEntries);

  const shareLog = (): void => {
    sharing
      .shareText(formatLog(entries))
      .catch(() =>
        dispatch(showToast({tone: 'error', text: messages.shareFailed})),
      );
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={messages.title}
          onBack={() => navigator.popScreen()}
          accessory={
            <IconButton
              icon="share-alt"
              label={messages.share}
              disabled={entries.length === 0}
              onPress={shareLog}
            />
          }
        />
      }
      footer={<ToastBar style={styles.spaced} />}>
      <AppText
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.spaced}>
        {messages.description}
      </AppText>
      <Card style={[styles.list, styles.spaced]}>
        <FlatList
          data={[...entries].reverse()}
          renderItem={({item}) => <LogRow entry={item} />}
          keyExtractor={({id}) => String(id)}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<EmptyState icon="profile" {...messages.empty} />}
          initialNumToRender={20}
          indicatorStyle="white"
        />
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  spaced: {marginBottom: 12},
  list: {flexShrink: 1},
  divider: {height: 1, backgroundColor: colors.divider},
});

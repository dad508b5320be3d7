import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useSession} from '../../hooks/contexts';
import {formatErrorDetails} from '../../i18n/errorText';
import {joinDetails} from '../../i18n/textFormat';
import type {QueueItem} from '../../stores/writeQueue';
import {spacing} from '../../styles/tokens';
import {Avatar} from './Avatar';
import {Banner} from './Banner';
import {Button} from './Button';
import {Card} from './Card';
import {FieldError} from './Field';
import {Sheet} from './Sheet';
import {Typography} from './Typography';

type RejectedItem = QueueItem<'availability' | 'message' | 'photo'>;

/** Preferences are refused only after the membership has ended, when they no longer have an effect. */
function isRejectedItem(item: QueueItem): item is RejectedItem {
  return item.status === 'rejected' && item.kind !== 'preferences';
}

function RejectedItemCard({item}: {item: RejectedItem}) {
  const {t} = useTranslation();
  const {writeQueue} = useSession();
  return (
    <Card isPadded>
      <Typography variant="overline" color="textSecondary">
        {t(`common.rejectedWrites.kinds.${item.kind}`)}
      </Typography>
      {item.kind === 'message' && (
        <Typography selectable>{item.payload.body}</Typography>
      )}
      {item.kind === 'availability' && (
        <Typography selectable>
          {joinDetails(
            t(`common.availabilityStatuses.${item.payload.status}`),
            item.payload.note,
          )}
        </Typography>
      )}
      {item.kind === 'photo' && (
        <Avatar
          name=""
          size={64}
          imageUri={`data:image/jpeg;base64,${item.payload.imageBase64}`}
        />
      )}
      {item.rejection && (
        <FieldError message={formatErrorDetails(t, item.rejection)} />
      )}
      <View style={styles.actions}>
        <Button
          label={t('common.discard')}
          variant="secondary"
          onPress={() => writeQueue.discardItem(item.id)}
          style={styles.action}
        />
        <Button
          label={t('common.retry')}
          variant="secondary"
          onPress={() => writeQueue.retryItem(item.id)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

function RejectedItemsReview({items}: {items: RejectedItem[]}) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Banner
        message={t('common.rejectedWrites.banner', {count: items.length})}
        tone="error"
        action={{
          label: t('common.rejectedWrites.review'),
          onPress: () => setIsSheetVisible(true),
        }}
        isFullWidth
      />
      <Sheet
        title={t('common.rejectedWrites.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        {items.map(item => (
          <RejectedItemCard key={item.id} item={item} />
        ))}
      </Sheet>
    </>
  );
}

/** Lists the queued writes that the server refused, in any team, with their text and the reason. */
export function RejectedWritesBanner() {
  const items = useStore(
    useSession().writeQueue,
    useShallow(state => state.items.filter(isRejectedItem)),
  );
  return items.length > 0 ? <RejectedItemsReview items={items} /> : null;
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm},
  action: {flex: 1},
});

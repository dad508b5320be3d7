import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useSession} from '../../hooks/contexts';
import type {QueueItem} from '../../stores/writeQueue';
import {Banner} from './Banner';
import {RejectedItemCard, type RejectedItem} from './RejectedItemCard';
import {Sheet} from './Sheet';

/** Preferences are refused only after the membership has ended, when they no longer have an effect. */
function isRejectedItem(item: QueueItem): item is RejectedItem {
  return item.status === 'rejected' && item.kind !== 'preferences';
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

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MediaItem, Replay} from '../../../../../domain/media/models';
import {usePublishingActions} from '../../../../hooks/watch/usePublishingActions';
import {ActionSheet, type SheetAction} from '../../../ui/ActionSheet';
import {IconButton} from '../../../ui/Button';

interface MediaItemMenuProps {
  item: MediaItem;
  /** The item itself, or the replay that it is cut from. */
  replay: Replay;
  editActions: (SheetAction | false)[];
}

export function MediaItemMenu({item, replay, editActions}: MediaItemMenuProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {publishItems, publishHighlight, unpublishItem, deleteItem, isSaving} =
    usePublishingActions();
  return (
    <>
      <IconButton
        label={t('media.review.options', {title: item.title})}
        icon={Ellipsis}
        variant="plain"
        isLoading={isSaving}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={item.title}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          ...editActions,
          item.published
            ? {
                title: t(`media.review.unpublishItem.${item.kind}`),
                icon: EyeOff,
                onPress: () => unpublishItem(item),
              }
            : {
                title: t(`media.review.publishItem.${item.kind}`),
                icon: Eye,
                onPress: () =>
                  item.kind === 'highlight'
                    ? publishHighlight(item, replay)
                    : publishItems([item]),
              },
          {
            title: t(`media.review.deleteItem.${item.kind}`),
            icon: Trash,
            isDestructive: true,
            onPress: () => deleteItem(item),
          },
        ]}
      />
    </>
  );
}

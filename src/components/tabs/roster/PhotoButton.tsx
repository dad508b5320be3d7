import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DomainError} from '../../../../domain/common/errors';
import {
  MAX_PHOTO_DIMENSION,
  MAX_PHOTO_UPLOAD_LENGTH,
} from '../../../../domain/roster/models';
import {useServices} from '../../../hooks/contexts';
import {useAction} from '../../../hooks/useAction';
import {ActionSheet} from '../../ui/ActionSheet';
import {Button, type ButtonProps} from '../../ui/Button';

interface PhotoButtonProps extends Pick<
  ButtonProps,
  'isLabelHidden' | 'style' | 'variant'
> {
  hasPhoto: boolean;
  onPick(imageBase64: string): Promise<void> | void;
  /** The menu offers removal only when this is given. */
  onRemove?(): void;
}

/** Opens the menu that takes, chooses or removes a player's photo. */
export function PhotoButton({
  hasPhoto,
  onPick,
  onRemove,
  ...buttonProps
}: PhotoButtonProps) {
  const {t} = useTranslation();
  const {photoPicker} = useServices();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [pickPhoto, isPicking] = useAction(
    async (source: 'camera' | 'library') => {
      const imageBase64 = await photoPicker.pickPhoto(
        source,
        MAX_PHOTO_DIMENSION,
      );
      if (imageBase64 === null) {
        return;
      }
      // The picker returns the original of an image that it cannot resize, such as a GIF on iOS.
      if (imageBase64.length > MAX_PHOTO_UPLOAD_LENGTH) {
        throw new DomainError(
          'photoUnsupported',
          `imageBase64 length ${imageBase64.length} exceeds ${MAX_PHOTO_UPLOAD_LENGTH}`,
        );
      }
      await onPick(imageBase64);
    },
  );

  return (
    <>
      <Button
        variant="secondary"
        {...buttonProps}
        label={t(hasPhoto ? 'roster.photo.change' : 'roster.photo.add')}
        icon={Camera}
        isLoading={isPicking}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        title={t('roster.photo.title')}
        subtitle={t('roster.photo.privacy')}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            title: t('roster.photo.take'),
            icon: Camera,
            onPress: () => pickPhoto('camera'),
          },
          {
            title: t('roster.photo.choose'),
            icon: Images,
            onPress: () => pickPhoto('library'),
          },
          onRemove !== undefined && {
            title: t('roster.photo.remove'),
            icon: Trash,
            isDestructive: true,
            onPress: onRemove,
          },
        ]}
      />
    </>
  );
}

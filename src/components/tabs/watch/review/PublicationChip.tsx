import {useTranslation} from 'react-i18next';
import {Chip} from '../../../ui/Chip';

export function PublicationChip({isPublished}: {isPublished: boolean}) {
  const {t} = useTranslation();
  return isPublished ? (
    <Chip label={t('media.published')} tone="success" />
  ) : (
    <Chip label={t('media.draft')} tone="warning" />
  );
}

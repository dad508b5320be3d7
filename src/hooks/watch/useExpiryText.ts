import {useTranslation} from 'react-i18next';
import type {MediaItem} from '../../../domain/media/models';
import {isExpired} from '../../../domain/media/playback';
import {useDateFormatter} from '../useDateFormatter';

/** "Expires Apr 5" or "Expired", or `null` for a video that its platform keeps. */
export function useExpiryText(item: MediaItem): string | null {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  if (item.availableUntil === null) {
    return null;
  }
  return isExpired(item, Date.now())
    ? t('media.expired')
    : t('media.expiresOn', {
        date: formatDate(item.availableUntil, 'shortDate'),
      });
}

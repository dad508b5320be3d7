import {useNavigation} from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import {useTranslation} from 'react-i18next';
import {useLayout} from '../../../hooks/useLayout';
import {useDrafts} from '../../../hooks/watch/useDrafts';
import {Button} from '../../ui/Button';
import {CountBadge} from '../../ui/CountBadge';

export function ReviewButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isCompact} = useLayout();
  const draftCount = useDrafts().length;
  return (
    <Button
      label={t(isCompact ? 'media.review.shortTitle' : 'media.review.title')}
      accessibilityLabel={
        draftCount > 0
          ? t('media.review.titleWithDrafts', {count: draftCount})
          : t('media.review.title')
      }
      icon={isCompact ? undefined : Clapperboard}
      variant="secondary"
      trailing={<CountBadge count={draftCount} />}
      onPress={() => navigation.navigate('ReviewAndPublish')}
    />
  );
}

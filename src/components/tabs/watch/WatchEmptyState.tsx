import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TvMinimalPlay from 'lucide-react-native/icons/tv-minimal-play';
import {useTranslation} from 'react-i18next';
import {usePermission} from '../../../hooks/usePermission';
import {useDrafts} from '../../../hooks/watch/useDrafts';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';

export function WatchEmptyState() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canReview = usePermission('manageTeam');
  const draftCount = useDrafts().length;
  const commonProps = {icon: TvMinimalPlay, title: t('media.empty.title')};
  if (!canReview) {
    return <EmptyState {...commonProps} message={t('media.empty.message')} />;
  }
  if (draftCount > 0) {
    return (
      <EmptyState {...commonProps} message={t('media.empty.draftsMessage')}>
        <Button
          label={t('media.empty.openDrafts', {count: draftCount})}
          onPress={() => navigation.navigate('ReviewAndPublish')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState {...commonProps} message={t('media.empty.staffMessage')}>
      <Button
        label={t('media.addVideo.title')}
        icon={Plus}
        onPress={() => navigation.navigate('AddVideo')}
      />
    </EmptyState>
  );
}

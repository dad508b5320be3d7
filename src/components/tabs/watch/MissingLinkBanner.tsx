import {useNavigation} from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../ui/Banner';

interface MissingLinkBannerProps {
  replayId: string;
  eventId: string;
  message: string;
}

export function MissingLinkBanner({
  replayId,
  eventId,
  message,
}: MissingLinkBannerProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      message={message}
      icon={Link}
      action={{
        label: t('media.facebookLink.add'),
        onPress: () =>
          navigation.navigate('FacebookLink', {
            replayId,
            eventId,
            currentLink: null,
          }),
      }}
    />
  );
}

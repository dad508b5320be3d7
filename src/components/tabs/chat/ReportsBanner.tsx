import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {useMessageReports} from '../../../hooks/chat/useMessageReports';
import {Banner} from '../../ui/Banner';

export function ReportsBanner({style}: {style: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useMessageReports().reportGroups.length;
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      message={t('chat.reports.count', {count})}
      icon={Flag}
      action={{
        label: t('chat.reports.review'),
        onPress: () => navigation.navigate('MessageReports'),
      }}
      style={style}
    />
  );
}

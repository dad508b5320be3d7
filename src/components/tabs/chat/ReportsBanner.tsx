import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useMessageReports} from '../../../hooks/chat/useMessageReports';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../ui/Banner';

export function ReportsBanner() {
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
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginBottom: spacing.sm},
});

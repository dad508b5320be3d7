import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SupportRow} from '../../components/auth/SupportRow';
import {Card, RowGroup} from '../../components/ui/Card';
import {FormScreen} from '../../components/ui/FormScreen';
import {Gradient} from '../../components/ui/Gradient';
import {Typography} from '../../components/ui/Typography';
import {colors, spacing} from '../../styles/tokens';

const SECTIONS = [
  {key: 'storage', Icon: Database},
  {key: 'visibility', Icon: Eye},
  {key: 'video', Icon: Video},
  {key: 'device', Icon: TabletSmartphone},
  {key: 'deletion', Icon: Trash},
] as const;

export function PrivacyScreen() {
  const {t} = useTranslation();
  return (
    <FormScreen title={t('accounts.privacy.title')}>
      <Card isPadded>
        <Gradient color={colors.brand} />
        <View>
          <ShieldCheck size={32} color={colors.textPrimary} />
        </View>
        <Typography role="heading" variant="display">
          {t('accounts.privacy.headline')}
        </Typography>
        <Typography color="textOnGradient">
          {t('accounts.privacy.summary')}
        </Typography>
      </Card>
      <RowGroup>
        {SECTIONS.map(({key, Icon}) => (
          <View key={key} style={styles.section}>
            <Icon size={20} color={colors.textSecondary} />
            <View style={styles.text}>
              <Typography role="heading" variant="bodyStrong">
                {t(`accounts.privacy.sections.${key}.title`)}
              </Typography>
              <Typography color="textSecondary">
                {t(`accounts.privacy.sections.${key}.body`)}
              </Typography>
            </View>
          </View>
        ))}
      </RowGroup>
      <Card>
        <SupportRow />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  section: {flexDirection: 'row', gap: spacing.md, padding: spacing.lg},
  text: {flex: 1, gap: spacing.xs},
});

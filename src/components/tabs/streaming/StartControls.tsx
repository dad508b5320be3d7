import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BroadcastForm} from '../../../hooks/streaming/useBroadcastForm';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {Typography} from '../../ui/Typography';

/** Why Start is disabled or was refused. */
function StartMessage({
  form: {submitError, startErrorCode, isStreamKeyMissing},
}: {
  form: BroadcastForm;
}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Banner message={t('errors.offline')} icon={WifiOff} />;
  }
  if (isStreamKeyMissing && !submitError) {
    return (
      <Typography variant="secondary" color="textSecondary" align="center">
        {t('broadcasts.setup.streamKeyRequired')}
      </Typography>
    );
  }
  if (!submitError) {
    return null;
  }
  return (
    <>
      <Banner message={submitError} tone="error" />
      {(startErrorCode === 'alreadyLive' ||
        startErrorCode === 'liveStreamingNotEnabled') && (
        <Typography variant="secondary" color="textSecondary">
          {t(`broadcasts.setup.nextSteps.${startErrorCode}`)}
        </Typography>
      )}
    </>
  );
}

export function StartControls({form}: {form: BroadcastForm}) {
  const {t} = useTranslation();
  return (
    <View style={styles.controls}>
      <StartMessage form={form} />
      <Button
        label={t('broadcasts.setup.start')}
        icon={Radio}
        isDisabled={!form.canStart}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.sm},
});

import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import Radio from 'lucide-react-native/icons/radio';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {TeamFeature} from '../../../../domain/teams/models';
import {useSession, useTeam} from '../../../hooks/contexts';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {spacing} from '../../../styles/tokens';
import {RowGroup} from '../../ui/Card';
import {Typography} from '../../ui/Typography';
import {OptimisticSwitchRow} from './OptimisticSwitchRow';

export function FeatureSettings() {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const {id: teamId, features, isScoreOverlayEnabled} = useTeam().team;
  const requestConfirmation = useConfirmation();

  const getFeatureRowProps = (feature: TeamFeature) => ({
    title: t(`teams.features.${feature}.title`),
    subtitle: t(`teams.features.${feature}.subtitle`),
    storedValue: features[feature],
    saveValue: (isEnabled: boolean) =>
      callFunction('updateTeam', {teamId, features: {[feature]: isEnabled}}),
  });

  const confirmStreamingChange = async (isEnabled: boolean) =>
    isEnabled ||
    requestConfirmation({
      title: t('teams.features.endStreamTitle'),
      message: t('teams.features.endStreamMessage'),
      confirmLabel: t('teams.features.endStreamConfirm'),
      isDestructive: true,
    });

  return (
    <>
      <RowGroup>
        <OptimisticSwitchRow
          icon={MessageCircle}
          {...getFeatureRowProps('chat')}
        />
        <OptimisticSwitchRow
          icon={ClipboardList}
          {...getFeatureRowProps('scorekeeping')}
        />
        <OptimisticSwitchRow
          icon={Radio}
          {...getFeatureRowProps('streaming')}
          confirmChange={confirmStreamingChange}
        />
        {features.streaming && features.scorekeeping && (
          <OptimisticSwitchRow
            icon={PictureInPicture}
            title={t('teams.features.overlay.title')}
            subtitle={t('teams.features.overlay.subtitle')}
            storedValue={isScoreOverlayEnabled}
            saveValue={isEnabled =>
              callFunction('updateTeam', {
                teamId,
                isScoreOverlayEnabled: isEnabled,
              })
            }
          />
        )}
      </RowGroup>
      <Typography
        variant="secondary"
        color="textSecondary"
        style={styles.summary}>
        {t('teams.features.summary')}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: spacing.xs},
});

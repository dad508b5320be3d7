import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  createInviteLink,
  formatInviteCode,
} from '../../../../domain/teams/inviteCode';
import {useServices, useTeam} from '../../../hooks/contexts';
import {showToast} from '../../../hooks/showToast';
import {useAction} from '../../../hooks/useAction';
import {useLayout} from '../../../hooks/useLayout';
import {sizes, spacing, teamColors} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Gradient} from '../../ui/Gradient';
import {Typography} from '../../ui/Typography';

export function InviteCodeCard() {
  const {t} = useTranslation();
  const {externalApps} = useServices();
  const {isCompact, isShort} = useLayout();
  const {team} = useTeam();
  const inviteCode = formatInviteCode(team.inviteCode);

  const [shareInvite] = useAction(() =>
    externalApps.shareText(
      t('teams.invite.shareText', {
        teamName: team.name,
        inviteCode,
        inviteLink: createInviteLink(team.inviteCode),
      }),
    ),
  );
  const [copyCode] = useAction(async () => {
    await externalApps.copyText(inviteCode);
    showToast(t('common.copied'));
  });

  return (
    <Card style={styles.card}>
      <Gradient color={teamColors[team.color]} />
      <Typography variant="overline" color="textOnGradient">
        {t('teams.join.code')}
      </Typography>
      <Typography
        aria-label={t('teams.invite.codeLabel', {
          characters: [...team.inviteCode].join(' '),
        })}
        variant="numeral"
        size={isCompact || isShort ? 56 : 80}
        numberOfLines={1}
        allowFontScaling={false}
        adjustsFontSizeToFit
        style={styles.code}>
        {inviteCode}
      </Typography>
      <View style={styles.buttons}>
        <Button
          label={t('teams.invite.share')}
          icon={Share}
          onPress={shareInvite}
          style={styles.button}
        />
        <Button
          label={t('teams.invite.copy')}
          icon={Copy}
          variant="translucent"
          onPress={copyCode}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  code: {letterSpacing: 3},
  buttons: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  button: {flexGrow: 1, minWidth: '40%'},
});

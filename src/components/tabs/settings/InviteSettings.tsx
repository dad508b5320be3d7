import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSession, useTeam} from '../../../hooks/contexts';
import {useAction} from '../../../hooks/useAction';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {usePermission} from '../../../hooks/usePermission';
import {Card, RowGroup} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {SectionLabel} from '../../ui/SectionLabel';
import {InviteCodeCard} from './InviteCodeCard';
import {StepMarker} from './StepMarker';

const JOINING_STEPS = ['signUp', 'enterCode', 'pickPlayer'] as const;

function RegenerateCodeCard() {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const teamId = useTeam().team.id;
  const requestConfirmation = useConfirmation();
  const [regenerateCode, isRegenerating] = useAction(() =>
    callFunction('regenerateInviteCode', {teamId}),
  );

  async function confirmRegeneration() {
    const isConfirmed = await requestConfirmation({
      title: t('teams.invite.regenerateTitle'),
      message: t('teams.invite.regenerateMessage'),
      confirmLabel: t('teams.invite.regenerateConfirm'),
    });
    if (isConfirmed) {
      await regenerateCode();
    }
  }

  return (
    <Card>
      <ListRow
        icon={RefreshCw}
        title={t('teams.invite.regenerate')}
        subtitle={t('teams.invite.regenerateHint')}
        isLoading={isRegenerating}
        onPress={confirmRegeneration}
      />
    </Card>
  );
}

export function InviteSettings() {
  const {t} = useTranslation();
  const canManageTeam = usePermission('manageTeam');
  return (
    <>
      <View>
        <InviteCodeCard />
        <SectionLabel>{t('teams.invite.stepsLabel')}</SectionLabel>
        <RowGroup>
          {JOINING_STEPS.map((step, index) => (
            <ListRow
              key={step}
              leading={<StepMarker stepNumber={index + 1} />}
              title={t(`teams.invite.steps.${step}.title`)}
              subtitle={t(`teams.invite.steps.${step}.subtitle`)}
            />
          ))}
        </RowGroup>
      </View>
      {canManageTeam && <RegenerateCodeCard />}
    </>
  );
}

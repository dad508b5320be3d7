import {useNavigation} from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import IdCard from 'lucide-react-native/icons/id-card';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {getTimeZoneCity} from '../../../../domain/teams/timeZones';
import {useTeam} from '../../../hooks/contexts';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/usePermission';
import {TeamIdentityCard} from '../../setup/TeamIdentityCard';
import {Button} from '../../ui/Button';
import {RowGroup} from '../../ui/Card';
import {ListRow, type ListRowProps} from '../../ui/ListRow';
import {Typography} from '../../ui/Typography';

function ValueRow({
  value,
  subtitle,
  ...rowProps
}: ListRowProps & {value: string | number}) {
  const {isCompact} = useLayout();
  return (
    <ListRow
      {...rowProps}
      subtitle={isCompact ? null : subtitle}
      trailing={<Typography>{value}</Typography>}
    />
  );
}

export function TeamDetailsSettings() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {team, membership} = useTeam();
  const canManageTeam = usePermission('manageTeam');
  return (
    <>
      <TeamIdentityCard team={team} />
      <RowGroup>
        <ValueRow
          icon={Palette}
          title={t('teams.form.color')}
          subtitle={t('teams.form.colorHint')}
          value={t(`teams.colors.${team.color}`)}
        />
        <ValueRow
          icon={Globe}
          title={t('teams.form.timeZone')}
          subtitle={t('teams.form.timeZoneHint')}
          value={getTimeZoneCity(team.timeZone)}
        />
        <ValueRow
          icon={Timer}
          title={t('teams.form.periods')}
          subtitle={t('teams.form.periodsHint')}
          value={team.periodsPerGame}
        />
        <ValueRow
          icon={IdCard}
          title={t('teams.settings.yourRole')}
          subtitle={t(`teams.members.roleDescriptions.${membership.role}`)}
          value={t(`common.roles.${membership.role}`)}
        />
      </RowGroup>
      {canManageTeam && (
        <Button
          label={t('teams.form.editTitle')}
          variant="secondary"
          icon={Pencil}
          onPress={() => navigation.navigate('EditTeam')}
        />
      )}
    </>
  );
}

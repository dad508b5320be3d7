import {useNavigation} from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {hasPermission} from '../../../../domain/teams/permissions';
import {useSignedInUser, useTeam} from '../../../hooks/contexts';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../styles/tokens';
import {ColumnPair} from '../../setup/ColumnPair';
import {RowGroup} from '../../ui/Card';
import {Chip} from '../../ui/Chip';
import {ListRow} from '../../ui/ListRow';
import {ScrollContent} from '../../ui/ScrollContent';
import {SectionLabel} from '../../ui/SectionLabel';
import {DeleteTeamRow} from './DeleteTeamRow';
import {InviteCodeCard} from './InviteCodeCard';
import {LeaveTeamRow} from './LeaveTeamRow';
import {SETTINGS_SECTIONS, type SettingsSectionName} from './settingsSections';

interface SettingsMenuProps {
  /** `null` while no detail pane is shown. */
  selectedSection: SettingsSectionName | null;
  onSelect(section: SettingsSectionName): void;
}

export function SettingsMenu({selectedSection, onSelect}: SettingsMenuProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const access = useTeam();
  const user = useSignedInUser();
  const {isCompact, isSplit} = useLayout();
  const isWide = !isCompact && !isSplit;

  function renderSectionRows(sections: SettingsSectionName[]) {
    return sections
      .filter(section =>
        hasPermission(access, SETTINGS_SECTIONS[section].permission),
      )
      .map(section => (
        <ListRow
          key={section}
          icon={SETTINGS_SECTIONS[section].icon}
          title={t(`teams.settings.sections.${section}.title`)}
          subtitle={t(`teams.settings.sections.${section}.subtitle`)}
          accessibilityLabel={t(`teams.settings.sections.${section}.title`)}
          isSelected={section === selectedSection}
          hasChevron={!isSplit}
          onPress={() => onSelect(section)}
        />
      ));
  }

  const teamRows = (
    <>
      {isWide && <SectionLabel>{t('teams.settings.teamLabel')}</SectionLabel>}
      <RowGroup>
        {renderSectionRows([
          'details',
          'invite',
          'members',
          'features',
          'destinations',
        ])}
        {hasPermission(access, 'moderateChat') && (
          <ListRow
            icon={Flag}
            title={t('teams.settings.reports.title')}
            subtitle={t('teams.settings.reports.subtitle')}
            accessibilityLabel={t('teams.settings.reports.title')}
            hasChevron
            onPress={() => navigation.navigate('MessageReports')}
          />
        )}
      </RowGroup>
    </>
  );
  const personalRows = (
    <>
      <SectionLabel>{t('teams.settings.personalLabel')}</SectionLabel>
      <RowGroup>
        {renderSectionRows(['notifications', 'calendar'])}
        <ListRow
          icon={CircleUserRound}
          title={t('accounts.account.title')}
          subtitle={user.displayName}
          trailing={
            !user.isEmailVerified && (
              <Chip
                label={t('accounts.verification.notVerified')}
                tone="warning"
              />
            )
          }
          hasChevron
          onPress={() => navigation.navigate('Account')}
        />
      </RowGroup>
      <RowGroup style={styles.exitRows}>
        <LeaveTeamRow onOpenMembers={() => onSelect('members')} />
        {hasPermission(access, 'deleteTeam') && <DeleteTeamRow />}
      </RowGroup>
    </>
  );

  return (
    <ScrollContent hasGutter={false} gap={0}>
      {isWide && <InviteCodeCard />}
      <ColumnPair isStacked={!isWide} first={teamRows} second={personalRows} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  exitRows: {marginTop: spacing.xl},
});

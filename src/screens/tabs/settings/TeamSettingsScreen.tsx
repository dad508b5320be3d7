import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {hasPermission} from '../../../../domain/teams/permissions';
import {SettingsMenu} from '../../../components/tabs/settings/SettingsMenu';
import {SettingsSectionContent} from '../../../components/tabs/settings/SettingsSectionContent';
import {
  SETTINGS_SECTIONS,
  type SettingsSectionName,
} from '../../../components/tabs/settings/settingsSections';
import {TabScreen} from '../../../components/tabs/TabScreen';
import {SplitView} from '../../../components/ui/SplitView';
import {useTeam} from '../../../hooks/contexts';
import {useLayout} from '../../../hooks/useLayout';
import {useSplitSelection} from '../../../hooks/useSplitSelection';

const SECTION_NAMES = Object.keys(SETTINGS_SECTIONS) as SettingsSectionName[];

export function TeamSettingsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isSplit} = useLayout();
  const access = useTeam();
  const {
    selectedId: selectedSection = 'details',
    selectItem,
    paneProps,
  } = useSplitSelection(
    SECTION_NAMES.filter(section =>
      hasPermission(access, SETTINGS_SECTIONS[section].permission),
    ),
    section => navigation.navigate('SettingsSection', {section}),
  );

  return (
    <TabScreen>
      <SplitView
        {...paneProps}
        detailTitle={t(`teams.settings.sections.${selectedSection}.title`)}
        list={
          <SettingsMenu
            selectedSection={isSplit ? selectedSection : null}
            onSelect={selectItem}
          />
        }
        detail={<SettingsSectionContent section={selectedSection} />}
      />
    </TabScreen>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {SettingsMenu} from '../../../components/tabs/settings/SettingsMenu';
import {SettingsSectionContent} from '../../../components/tabs/settings/SettingsSectionContent';
import {
  SETTINGS_SECTIONS,
  type SettingsSectionName,
} from '../../../components/tabs/settings/settingsSections';
import {TabScreen} from '../../../components/tabs/TabScreen';
import {SplitView} from '../../../components/ui/SplitView';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/usePermission';

const FIRST_SECTION: SettingsSectionName = 'details';

export function TeamSettingsScreen() {
  const navigation = useNavigation();
  const {isSplit} = useLayout();
  const [chosenSection, setChosenSection] = useState(FIRST_SECTION);
  const isPermitted = usePermission(
    SETTINGS_SECTIONS[chosenSection].permission,
  );
  const selectedSection = isPermitted ? chosenSection : FIRST_SECTION;

  function selectSection(section: SettingsSectionName) {
    setChosenSection(section);
    if (!isSplit) {
      navigation.navigate('SettingsSection', {section});
    }
  }

  return (
    <TabScreen>
      <SplitView
        list={
          <SettingsMenu
            selectedSection={isSplit ? selectedSection : null}
            onSelect={selectSection}
          />
        }
        detail={<SettingsSectionContent section={selectedSection} />}
      />
    </TabScreen>
  );
}

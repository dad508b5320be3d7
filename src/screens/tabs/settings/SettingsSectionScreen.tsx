import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PermissionGate} from '../../../components/app/PermissionGate';
import {SettingsSectionContent} from '../../../components/tabs/settings/SettingsSectionContent';
import {SETTINGS_SECTIONS} from '../../../components/tabs/settings/settingsSections';
import {OfflineBanner} from '../../../components/ui/OfflineBanner';
import {Screen} from '../../../components/ui/Screen';
import {ScreenHeader} from '../../../components/ui/ScreenHeader';
import {useTeam} from '../../../hooks/contexts';
import {useLayout} from '../../../hooks/useLayout';
import type {ScreenProps} from '../../../navigation/routeTypes';
import {breakpoints} from '../../../styles/tokens';

/** One section of Team settings, where there is no detail pane to show it. */
export function SettingsSectionScreen({route}: ScreenProps<'SettingsSection'>) {
  const {section} = route.params;
  const {t} = useTranslation();
  const {team} = useTeam();
  const {gutter} = useLayout();
  return (
    <PermissionGate permission={SETTINGS_SECTIONS[section].permission}>
      <Screen>
        <ScreenHeader
          title={t(`teams.settings.sections.${section}.title`)}
          subtitle={team.name}
        />
        <OfflineBanner />
        <View style={[styles.content, {paddingHorizontal: gutter}]}>
          <SettingsSectionContent section={section} />
        </View>
      </Screen>
    </PermissionGate>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: breakpoints.splitWidth,
    alignSelf: 'center',
  },
});

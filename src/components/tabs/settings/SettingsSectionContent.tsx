import {ScrollContent} from '../../ui/ScrollContent';
import {SETTINGS_SECTIONS, type SettingsSectionName} from './settingsSections';

export function SettingsSectionContent({
  section,
}: {
  section: SettingsSectionName;
}) {
  const {Content, isScrollable} = SETTINGS_SECTIONS[section];
  if (isScrollable) {
    return <Content />;
  }
  return (
    <ScrollContent key={section} hasGutter={false}>
      <Content />
    </ScrollContent>
  );
}

import {TabScreen} from '../../../components/tabs/TabScreen';

// TODO: implement.
export function TeamSettingsScreen() {
  return <TabScreen />;
}

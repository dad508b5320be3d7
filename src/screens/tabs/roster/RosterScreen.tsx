import {TabScreen} from '../../../components/tabs/TabScreen';

// TODO: implement.
export function RosterScreen() {
  return <TabScreen />;
}

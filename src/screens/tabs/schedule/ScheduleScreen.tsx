import {TabScreen} from '../../../components/tabs/TabScreen';

// TODO: implement.
export function ScheduleScreen() {
  return <TabScreen />;
}

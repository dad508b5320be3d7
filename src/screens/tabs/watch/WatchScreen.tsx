import {TabScreen} from '../../../components/tabs/TabScreen';

// TODO: implement.
export function WatchScreen() {
  return <TabScreen />;
}

import {TabScreen} from '../../../components/tabs/TabScreen';

// TODO: implement.
export function ChatScreen() {
  return <TabScreen />;
}

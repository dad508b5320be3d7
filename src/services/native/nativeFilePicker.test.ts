import {pick} from '@react-native-documents/picker';
import {nativeFilePicker} from './nativeFilePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(async () => [{name: 'roster.csv', size: 10, uri: 'file:///'}]),
}));

test('opens the original file, so that no copy stays on the device', async () => {
  await nativeFilePicker.pickFile();

  expect(pick).toHaveBeenCalledWith({mode: 'open'});
});

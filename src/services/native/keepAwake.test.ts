import {deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {keepAwake} from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the screen stays on until the last request is released', () => {
  const releaseFirstRequest = keepAwake();
  const releaseSecondRequest = keepAwake();

  releaseSecondRequest();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseFirstRequest();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-modal reads the deprecated InteractionManager, which would log a warning in every suite.
jest.mock('react-native/Libraries/Utilities/warnOnce');

configure({asyncUtilTimeout: 20_000});

// Real listeners update state at any time, so React must not expect every update inside act().
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});

import type {TextInputProps} from 'react-native';

export const URL_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const STREAM_KEY_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  returnKeyType: 'done',
} satisfies TextInputProps;

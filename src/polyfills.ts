// Hermes lacks Intl.PluralRules and crypto.getRandomValues, and React Native's URL is incomplete.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import type {DateFormatter} from '../i18n/dateFormatter';
import {createRequiredContext} from './contexts';

export const [DateFormatterContext, useDateFormatter] =
  createRequiredContext<DateFormatter>('DateFormatterContext');

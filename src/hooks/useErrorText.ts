import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {DomainError} from '../../domain/common/errors';
import {formatErrorDetails} from '../i18n/errorText';
import {useServices} from './contexts';
import {showToast} from './showToast';

/** Returns a function that gives an error's user-facing text, and reports an unexpected error. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  const {crashReporter} = useServices();
  return useCallback(
    error => {
      if (error instanceof DomainError && error.details.code !== 'unexpected') {
        return formatErrorDetails(t, error.details);
      }
      crashReporter.recordError(error);
      return t('errors.unexpected');
    },
    [t, crashReporter],
  );
}

export function useShowError(): (error: unknown) => void {
  const getErrorText = useErrorText();
  return useCallback(
    error => showToast(getErrorText(error), 'error'),
    [getErrorText],
  );
}

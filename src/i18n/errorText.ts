import type {TFunction} from 'i18next';
import type * as z from 'zod';
import type {ErrorDetails} from '../../domain/common/errors';

export function formatErrorDetails(
  t: TFunction,
  {code, values}: ErrorDetails,
): string {
  return t(`errors.${code}`, {...values});
}

function formatLowerBound(t: TFunction, origin: string, minimum: number) {
  if (origin === 'string') {
    return minimum <= 1
      ? t('validation.required')
      : t('validation.tooShort', {minimum});
  }
  return t(origin === 'array' ? 'validation.tooFew' : 'validation.tooSmall', {
    minimum,
  });
}

function formatUpperBound(t: TFunction, origin: string, maximum: number) {
  if (origin === 'string') {
    return t('validation.tooLong', {maximum});
  }
  return t(origin === 'array' ? 'validation.tooMany' : 'validation.tooBig', {
    maximum,
  });
}

/** The user-facing text of a zod issue. A refinement names its text through `createIssueOptions`. */
export function formatValidationIssue(
  t: TFunction,
  issue: z.core.$ZodRawIssue,
): string {
  if (issue.code === 'custom' && issue.params?.errorCode) {
    return formatErrorDetails(t, {code: issue.params.errorCode});
  }
  if (issue.code === 'too_small') {
    return formatLowerBound(t, issue.origin, Number(issue.minimum));
  }
  if (issue.code === 'too_big') {
    return formatUpperBound(t, issue.origin, Number(issue.maximum));
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t('validation.email');
  }
  if (
    issue.code === 'invalid_type' &&
    (issue.expected === 'number' || issue.expected === 'int')
  ) {
    return t('validation.wholeNumber');
  }
  return t('validation.invalid');
}

import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useRef} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type * as z from 'zod';
import {DomainError} from '../../domain/common/errors';
import {formatValidationIssue} from '../i18n/errorText';
import {showToast} from './showToast';
import {useErrorText} from './useErrorText';

interface ValidatedFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit(values: Output): Promise<unknown>;
}

/**
 * A form that is validated by a domain schema. An error from `onSubmit` appears on the field that it
 * names, or else as `submitError`, or as a toast if the form was closed. The entered values always remain.
 */
export function useValidatedForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: ValidatedFormOptions<Input, Output>) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, {
      error: issue => formatValidationIssue(t, issue),
    }),
  });
  const {errors, isSubmitting, isDirty} = form.formState;

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const validateAndSubmit = form.handleSubmit(async values => {
    // The next screen's KeyboardAvoidingView would miss a keyboard that is open when it mounts.
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      if (!isMountedRef.current) {
        showToast(getErrorText(error), 'error');
        return;
      }
      const field =
        error instanceof DomainError ? error.details.field : undefined;
      const errorPath =
        field && field in form.getValues() ? (field as Path<Input>) : 'root';
      form.setError(errorPath, {message: getErrorText(error)});
    }
  });

  async function submitForm() {
    // The keyboard's return key can submit while the button is disabled.
    if (!isSubmitting) {
      await validateAndSubmit();
    }
  }

  return {
    form,
    control: form.control,
    submitForm,
    isSubmitting,
    isDirty,
    submitError: errors.root?.message,
  };
}

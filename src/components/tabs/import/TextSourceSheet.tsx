import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {Button} from '../../ui/Button';
import {FieldError} from '../../ui/Field';
import {Sheet} from '../../ui/Sheet';
import {FormTextField} from '../../ui/TextField';

interface TextSourceSheetProps {
  kind: 'paste' | 'link';
  textSchema: z.ZodType<string, string>;
  placeholder: string;
  isVisible: boolean;
  onSubmit(text: string): Promise<void> | void;
  onClose(): void;
}

/** Takes pasted rows or a calendar link. The text stays when the sheet closes. */
export function TextSourceSheet({
  kind,
  textSchema,
  placeholder,
  onSubmit,
  ...sheetProps
}: TextSourceSheetProps) {
  const {t} = useTranslation();
  const {control, submitForm, isSubmitting, submitError} = useValidatedForm({
    schema: z.object({text: textSchema}),
    defaultValues: {text: ''},
    onSubmit: async ({text}) => onSubmit(text),
  });
  const isLink = kind === 'link';
  return (
    <Sheet
      {...sheetProps}
      title={t(`fileImport.sources.${kind}.title`)}
      subtitle={t(`fileImport.sources.${kind}.hint`)}>
      <FormTextField
        control={control}
        name="text"
        label={t(`fileImport.sources.${kind}.label`)}
        placeholder={placeholder}
        multiline={!isLink}
        inputMode={isLink ? 'url' : 'text'}
        enterKeyHint={isLink ? 'go' : 'enter'}
        onSubmitEditing={isLink ? submitForm : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      {submitError ? <FieldError message={submitError} /> : null}
      <Button
        label={t('fileImport.sources.preview')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../src/components/ui/Button';
import {Sheet} from '../../src/components/ui/Sheet';
import type {DateTimePickerProps} from '../../src/services/deviceServices';
import {colors, fonts, radii, spacing} from '../../src/styles/tokens';

const INPUT_STYLE = {
  padding: spacing.lg,
  border: 'none',
  borderRadius: radii.input,
  background: colors.secondaryButton,
  font: `20px ${fonts.semibold}`,
};

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const {t} = useTranslation();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <Sheet title={title} isVisible onClose={onDismiss}>
      <input
        type={mode}
        aria-label="Picker value"
        value={draftValue}
        onChange={({target}) => setDraftValue(target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label={t('common.done')}
        isDisabled={!draftValue}
        onPress={() => onConfirm(draftValue)}
      />
    </Sheet>
  );
}

import MailOpen from 'lucide-react-native/icons/mail-open';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CodeField,
  type RenderCellOptions,
} from 'react-native-confirmation-code-field';
import {
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_LIFETIME_MINUTES,
} from '../../../domain/accounts/credentials';
import {useCodeEntry, type CodeActions} from '../../hooks/auth/useCodeEntry';
import {formatDuration} from '../../i18n/textFormat';
import {sizes, spacing} from '../../styles/tokens';
import {Button} from '../ui/Button';
import {Field} from '../ui/Field';
import {inputFrameStyles} from '../ui/TextField';
import {Typography} from '../ui/Typography';
import {AuthLayout} from './AuthLayout';
import {SubmitButton} from './SubmitButton';

/** Takes the code that was just sent to `email`. */
export function CodeForm({
  email,
  ...codeActions
}: CodeActions & {email: string}) {
  const {t} = useTranslation();
  const entry = useCodeEntry(codeActions);

  function renderCell({index, symbol, isFocused}: RenderCellOptions) {
    return (
      <View
        key={index}
        aria-hidden
        style={[
          inputFrameStyles.frame,
          isFocused && inputFrameStyles.focused,
          Boolean(entry.errorText) && inputFrameStyles.invalid,
          styles.cell,
        ]}>
        <Typography variant="numeral" size={32} maxFontSizeMultiplier={1.4}>
          {symbol}
        </Typography>
      </View>
    );
  }

  return (
    <AuthLayout
      icon={MailOpen}
      title={t('accounts.code.title')}
      message={t('accounts.code.message', {
        email,
        minutes: ONE_TIME_CODE_LIFETIME_MINUTES,
      })}>
      <Field
        label={t('accounts.code.label')}
        isLabelHidden
        hint={t('accounts.code.spamHint')}
        error={entry.errorText}>
        <CodeField
          aria-label={t('accounts.code.label')}
          value={entry.code}
          cellCount={ONE_TIME_CODE_LENGTH}
          // The default limit would cut a pasted code that has spaces.
          maxLength={undefined}
          // Android shows no Paste menu for an input with a hidden caret.
          caretHidden={false}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          keyboardAppearance="dark"
          onChangeText={entry.changeCode}
          renderCell={renderCell}
          rootStyle={styles.cells}
        />
      </Field>
      <SubmitButton
        label={t('accounts.continue')}
        isDisabled={entry.code.length < ONE_TIME_CODE_LENGTH}
        isLoading={entry.isSubmitting}
        onPress={() => entry.submitCode(entry.code)}
      />
      <View style={styles.resend}>
        {entry.resendDelaySec > 0 ? (
          <Typography
            color="textSecondary"
            align="center"
            style={styles.countdown}>
            {t('accounts.code.resendCountdown', {
              duration: formatDuration(entry.resendDelaySec),
            })}
          </Typography>
        ) : (
          <Button
            label={t('accounts.code.resend')}
            variant="link"
            isLoading={entry.isResending}
            onPress={entry.resendCode}
          />
        )}
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  cells: {gap: spacing.sm},
  cell: {flex: 1, minHeight: 64, justifyContent: 'center', paddingLeft: 0},
  resend: {minHeight: sizes.control, justifyContent: 'center'},
  countdown: {fontVariant: ['tabular-nums']},
});

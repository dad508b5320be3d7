import Mail from 'lucide-react-native/icons/mail';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {
  EmailField,
  PasswordField,
} from '../../components/auth/CredentialFields';
import {GameDayIllustration} from '../../components/auth/illustrations/GameDayIllustration';
import {SubmitButton} from '../../components/auth/SubmitButton';
import {Banner} from '../../components/ui/Banner';
import {Button} from '../../components/ui/Button';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {SIGN_IN_MODES, useSignInForm} from '../../hooks/auth/useSignInForm';
import {usePendingInvite} from '../../hooks/teams/usePendingInvite';
import type {ScreenProps} from '../../navigation/routeTypes';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const {inviteCode} = usePendingInvite();
  const {
    form,
    control,
    mode,
    changeMode,
    submitForm,
    isSubmitting,
    submitError,
    sendCode,
    isSendingCode,
  } = useSignInForm();

  return (
    <AuthLayout
      title={t('common.appName')}
      message={t('accounts.tagline')}
      illustration={<GameDayIllustration />}
      footer={
        <Button
          label={t('accounts.privacy.title')}
          variant="plain"
          onPress={() => navigation.navigate('Privacy')}
        />
      }>
      {inviteCode ? (
        <Banner
          message={t('accounts.signIn.invited')}
          tone="info"
          icon={Ticket}
        />
      ) : null}
      <SegmentedControl
        label={t('accounts.signIn.modeLabel')}
        segments={SIGN_IN_MODES.map(value => ({
          value,
          label: t(`accounts.signIn.modes.${value}`),
        }))}
        value={mode}
        onChange={changeMode}
      />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('accounts.fields.password')}
        isNewPassword={mode === 'signUp'}
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={t(`accounts.signIn.submit.${mode}`)}
        submitError={submitError}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <SubmitButton
        label={t('accounts.signIn.useCode')}
        variant="secondary"
        icon={Mail}
        isLoading={isSendingCode}
        onPress={sendCode}
      />
      {mode === 'signIn' && (
        <Button
          label={t('accounts.signIn.forgotPassword')}
          variant="link"
          onPress={() =>
            navigation.navigate('ForgotPassword', {
              email: form.getValues('email'),
            })
          }
        />
      )}
    </AuthLayout>
  );
}

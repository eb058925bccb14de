import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { requestSignInCodeSchema } from '../../../domain/schemas/signIn';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import EmailBox from '../form/EmailBox';
import Field from '../form/Field';
import SignInLayout from './SignInLayout';

const emailSchema = requestSignInCodeSchema.pick({ email: true });

const EmailStep = ({ defaultEmail, onCodeSent }) => {
  const { t } = useTranslation();
  const { account } = useServices();
  const googleSignIn = useAction(account.signInWithGoogle, { hasInlineError: true });
  const form = useAppForm({
    schema: emailSchema,
    defaultValues: { email: defaultEmail },
    onSubmit: async ({ email }) => {
      await account.requestCode(email);
      onCodeSent(email);
    },
  });

  return (
    <SignInLayout form={form} title={t('signIn.title')}>
      <Field
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        Input={EmailBox}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => form.submit()}
      />
      <ErrorBanner error={form.submitError} onRetry={form.submit} />
      <Button label={t('signIn.sendCode')} isLoading={form.isSubmitting} onPress={form.submit} />
      <AppText color="muted" style={styles.separator}>
        {t('signIn.or')}
      </AppText>
      <ErrorBanner error={googleSignIn.error} onRetry={googleSignIn.run} />
      <Button
        variant="secondary"
        icon="logo-google"
        label={t('signIn.google')}
        isLoading={googleSignIn.isRunning}
        onPress={googleSignIn.run}
      />
    </SignInLayout>
  );
};

const styles = StyleSheet.create({ separator: { textAlign: 'center' } });

export default EmailStep;

import { useTranslation } from 'react-i18next';

import { verifySignInCodeSchema } from '../../../domain/schemas/signIn';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import Row from '../common/Row';
import Field from '../form/Field';
import TextBox from '../form/TextBox';
import SignInLayout from './SignInLayout';

// Sending the same code again cannot fix these.
const CODE_ERRORS = ['codeWrong', 'codeExpired', 'tooManyAttempts'];

const CodeStep = ({ email, onChangeEmail }) => {
  const { t } = useTranslation();
  const { account } = useServices();
  const form = useAppForm({
    schema: verifySignInCodeSchema,
    defaultValues: { email, code: '' },
    onSubmit: ({ code }) => account.signInWithCode(email, code),
  });
  const resend = useAction(async () => {
    await account.requestCode(email);
    form.reset();
    showToast(t('signIn.resent'));
  });
  const canRetry = !CODE_ERRORS.includes(form.submitError?.code);

  return (
    <SignInLayout form={form} title={t('signIn.codeTitle')}>
      <AppText color="secondary">{t('signIn.codeSent', { email })}</AppText>
      <Field
        name="code"
        label={t('signIn.code')}
        Input={TextBox}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => form.submit()}
      />
      <ErrorBanner error={form.submitError} onRetry={canRetry ? form.submit : undefined} />
      <Button label={t('signIn.title')} isLoading={form.isSubmitting} onPress={form.submit} />
      <Row isSpread>
        <Button
          variant="text"
          label={t('signIn.resend')}
          isLoading={resend.isRunning}
          onPress={resend.run}
        />
        <Button variant="text" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </SignInLayout>
  );
};

export default CodeStep;

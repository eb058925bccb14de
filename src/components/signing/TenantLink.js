import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';

const LinkState = ({ link, email }) => {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();

  if (link === null) return <Banner tone="error" message={t('signing.linkNotSent', { email })} />;
  if (link.isExpired) return <Banner tone="warning" message={t('signing.linkExpired')} />;
  const times = { sentAt: formatInstant(link.sentAt), expiresAt: formatInstant(link.expiresAt) };
  return (
    <AppText variant="meta" color="secondary">
      {t('signing.linkSent', { email, ...times })}
    </AppText>
  );
};

/** `link` is undefined until the server has responded, and null if no mail was sent. */
const TenantLink = ({ contract, link, onResent }) => {
  const { t } = useTranslation();
  const { signing } = useServices();

  const resend = useAction(async () => {
    await signing.resendLink(contract.id);
    showToast(t('signing.linkResent'));
    onResent();
  });

  return (
    <>
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('signing.resendLink')}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
      {link !== undefined && <LinkState link={link} email={contract.tenantEmail} />}
    </>
  );
};

export default TenantLink;

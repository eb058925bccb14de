import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { listContractActions } from '../../../domain/contracts/signingStateMachine';
import { selectAttachmentsOf } from '../../store/booksSelectors';
import AttachmentGrid from '../attachments/AttachmentGrid';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Screen from '../common/Screen';
import SectionTitle from '../common/SectionTitle';
import DeleteRecordButton from '../records/DeleteRecordButton';
import DownloadSignedPdfButton from '../signing/DownloadSignedPdfButton';
import CopyToDraftButton from './CopyToDraftButton';
import LeasePdfButton from './LeasePdfButton';
import LockedContractFields from './LockedContractFields';
import UndoPaperSigningButton from './UndoPaperSigningButton';

const AttachmentSection = ({ contract, kind, title }) => {
  const attachments = useSelector((state) => selectAttachmentsOf(state, contract.id)).filter(
    (attachment) => attachment.kind === kind,
  );
  if (attachments.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <AttachmentGrid attachments={attachments} />
    </>
  );
};

/** Replaces the form once a contract is past draft. */
const LockedContract = ({ contract }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = listContractActions(contract);

  return (
    <Screen>
      <Banner title={t('contracts.locked')} message={t(`lockReasons.${contract.status}`)} />
      <LockedContractFields contract={contract} />
      {Boolean(contract.signedPdfKey) && <DownloadSignedPdfButton contract={contract} />}
      {contract.signingMethod === 'eid' && (
        <Button
          variant={actions.includes('sign') ? 'primary' : 'secondary'}
          icon="finger-print-outline"
          label={t('signing.statusTitle')}
          onPress={() => navigation.navigate('Signing', { contractId: contract.id })}
        />
      )}
      <LeasePdfButton contract={contract} />
      <AttachmentSection contract={contract} kind="scan" title={t('contracts.documents')} />
      <AttachmentSection contract={contract} kind="photo" title={t('contracts.photos')} />
      {actions.includes('undoPaperSigning') && <UndoPaperSigningButton contract={contract} />}
      {actions.includes('copyToDraft') && <CopyToDraftButton contract={contract} />}
      {actions.includes('delete') && (
        <DeleteRecordButton
          collection="contracts"
          record={contract}
          name={contract.tenantName}
          label={t('contracts.delete')}
          form={{ close: navigation.goBack }}
        />
      )}
    </Screen>
  );
};

export default LockedContract;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { contractSchema } from '../../../domain/schemas/contract';
import { listChangesBeforeStart } from '../../../domain/tenancy/draftChanges';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { getContractFormValues } from '../../forms/contractForm';
import { useAction } from '../../hooks/useAction';
import { useAttachmentEditor } from '../../hooks/useAttachmentEditor';
import { useBooks, useRecordId } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useFormat } from '../../hooks/useFormat';
import AttachmentsField from '../attachments/AttachmentsField';
import Button from '../common/Button';
import FormScreen from '../form/FormScreen';
import DeleteRecordButton from '../records/DeleteRecordButton';
import ContractFields from './ContractFields';
import MoreTerms from './MoreTerms';
import RetainedChangesBanner from './RetainedChangesBanner';

/** `onSaved(contractId)` is called when an action saves the draft and the form stays open. */
const DraftContractForm = ({ contract, houseId, onSaved }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormat();
  const { contracts, server } = useServices();
  const { confirm } = useDialog();
  const { tenancyChanges } = useBooks();
  const id = useRecordId(contract?.id);
  const photoEditor = useAttachmentEditor({ ownerId: id, kind: 'photo' });

  const confirmChangeDeletion = async (draft) => {
    const count = listChangesBeforeStart(draft, tenancyChanges).length;
    if (count === 0) return true;
    return confirm({
      title: t('contracts.deleteChangesTitle', { count }),
      message: t('contracts.deleteChangesMessage'),
      label: t('contracts.deleteChangesConfirm'),
      variant: 'danger',
    });
  };

  const form = useEditorForm({
    schema: contractSchema,
    defaultValues: getContractFormValues(contract, { houseId, language }),
    hasOtherChanges: photoEditor.hasChanges,
    successMessage: t('contracts.draftSaved'),
    onSave: async (fields, nextAction) => {
      const draft = { ...fields, id };
      if (!(await confirmChangeDeletion(draft))) return false;
      await contracts.saveDraft(draft, await photoEditor.getEdits());
      if (!nextAction) return navigation.goBack;
      return () => {
        onSaved(id);
        nextAction();
      };
    },
  });

  const saveAndRun = (action) => (contract && !form.hasChanges ? action() : form.submit(action));
  const openScreen = (routeName) => navigation.navigate(routeName, { contractId: id });
  const openSending = useAction(() => {
    server.assertOnline();
    openScreen('Signing');
  });

  return (
    <FormScreen form={form} submitLabel={t('contracts.saveDraft')}>
      {contract && <RetainedChangesBanner draft={contract} />}
      <ContractFields isNew={!contract} />
      <AttachmentsField label={t('contracts.photos')} editor={photoEditor} />
      <MoreTerms />
      <Button
        variant="secondary"
        icon="document-text-outline"
        label={t('contracts.generatePdf')}
        onPress={() => saveAndRun(() => openScreen('ContractPdf'))}
      />
      <Button
        variant="secondary"
        icon="paper-plane-outline"
        label={t('signing.sendTitle')}
        onPress={() => saveAndRun(openSending.run)}
      />
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('paperSigning.title')}
        onPress={() => saveAndRun(() => openScreen('PaperSigning'))}
      />
      {contract && (
        <DeleteRecordButton
          collection="contracts"
          record={contract}
          name={contract.tenantName}
          label={t('contracts.delete')}
          form={form}
        />
      )}
    </FormScreen>
  );
};

export default DraftContractForm;

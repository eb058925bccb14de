import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { contractSchema } from '../../../domain/schemas/contract';
import { useServices } from '../../context/ServicesContext';
import { getContractFormValues } from '../../forms/contractForm';
import { useAttachmentEditor } from '../../hooks/useAttachmentEditor';
import { useRecordId } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useFormat } from '../../hooks/useFormat';
import AttachmentsField from '../attachments/AttachmentsField';
import Button from '../common/Button';
import FormScreen from '../form/FormScreen';
import DeleteRecordButton from '../records/DeleteRecordButton';
import ContractFields from './ContractFields';
import MoreTerms from './MoreTerms';

/** `onSaved(draft)` is called when an action saves the draft and the form stays open. */
const DraftContractForm = ({ contract, houseId, onSaved }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormat();
  const { contracts } = useServices();
  const id = useRecordId(contract?.id);
  // The fields show this revision, even if another device saves a newer one.
  const [openedContract] = useState(contract);
  const photoEditor = useAttachmentEditor({ ownerId: id, kind: 'photo' });

  const form = useEditorForm({
    schema: contractSchema,
    defaultValues: getContractFormValues(openedContract, { houseId, language }),
    hasOtherChanges: photoEditor.hasChanges,
    successMessage: t('contracts.draftSaved'),
    onSave: async (fields, nextAction) => {
      const draft = await contracts.saveDraft({ ...fields, id }, await photoEditor.getEdits());
      if (!nextAction) return navigation.goBack;
      return () => {
        onSaved(draft);
        nextAction(draft);
      };
    },
  });

  const saveAndRun = (action) =>
    openedContract && !form.hasChanges ? action(openedContract) : form.submit(action);
  const saveAndOpen = (routeName) =>
    saveAndRun(() => navigation.navigate(routeName, { contractId: id }));

  return (
    <FormScreen form={form} submitLabel={t('contracts.saveDraft')}>
      <ContractFields isNew={!contract} />
      <AttachmentsField label={t('contracts.photos')} editor={photoEditor} />
      <MoreTerms />
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('paperSigning.title')}
        onPress={() => saveAndOpen('PaperSigning')}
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

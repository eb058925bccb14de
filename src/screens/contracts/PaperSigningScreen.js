import { useTranslation } from 'react-i18next';

import AttachmentsField from '../../components/attachments/AttachmentsField';
import AppText from '../../components/common/AppText';
import ContractSummary from '../../components/contracts/ContractSummary';
import DateBox from '../../components/form/DateBox';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import { useServices } from '../../context/ServicesContext';
import { createPaperSigningSchema } from '../../forms/contractForm';
import { useAttachmentEditor } from '../../hooks/useAttachmentEditor';
import { useRecord, useToday } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';

const PaperSigningScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { contracts } = useServices();
  const today = useToday();
  const contract = useRecord('contracts', route.params.contractId);
  const scanEditor = useAttachmentEditor({ ownerId: contract.id, kind: 'scan' });

  const form = useEditorForm({
    schema: createPaperSigningSchema(today),
    defaultValues: { signedOn: today },
    hasOtherChanges: scanEditor.hasChanges,
    successMessage: t('paperSigning.marked'),
    onSave: async ({ signedOn }) => {
      const scanEdits = await scanEditor.getEdits();
      await contracts.markSignedOnPaper(contract, { signedOn, scanEdits });
      return () => navigation.popTo('HouseDetail', { houseId: contract.houseId });
    },
  });

  return (
    <FormScreen form={form} submitLabel={t('paperSigning.submit')}>
      <ContractSummary contract={contract} />
      <AppText color="secondary">{t('paperSigning.explanation')}</AppText>
      <Field name="signedOn" label={t('paperSigning.signedOn')} Input={DateBox} />
      <AttachmentsField
        label={t('common.optional', { label: t('paperSigning.scan') })}
        editor={scanEditor}
      />
    </FormScreen>
  );
};

export default PaperSigningScreen;

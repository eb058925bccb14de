import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getRemainingValue, getYearlyAmount } from '../../../domain/depreciation/straightLine';
import { depreciationItemSchema } from '../../../domain/schemas/depreciationItem';
import AttachmentsField from '../../components/attachments/AttachmentsField';
import Card from '../../components/common/Card';
import Figure from '../../components/common/Figure';
import Row from '../../components/common/Row';
import DateBox from '../../components/form/DateBox';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import MoneyBox from '../../components/form/MoneyBox';
import NumberBox from '../../components/form/NumberBox';
import TextBox from '../../components/form/TextBox';
import DecliningBalanceNote from '../../components/records/DecliningBalanceNote';
import DeleteRecordButton from '../../components/records/DeleteRecordButton';
import { useServices } from '../../context/ServicesContext';
import { useAttachmentEditor } from '../../hooks/useAttachmentEditor';
import { useRecord, useRecordId, useToday } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';

const scheduleSchema = depreciationItemSchema.omit({ name: true });

const DepreciationFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { records } = useServices();
  const { houseId, itemId } = route.params;
  const today = useToday();
  const item = useRecord('depreciationItems', itemId);
  const id = useRecordId(itemId);
  const attachmentEditor = useAttachmentEditor({ ownerId: id, kind: 'receipt' });

  const form = useEditorForm({
    schema: depreciationItemSchema,
    defaultValues: { houseId, name: '', cost: '', purchaseDate: today, lifetimeYears: '', ...item },
    isStoredRecord: Boolean(item),
    hasOtherChanges: attachmentEditor.hasChanges,
    onSave: async (fields) =>
      records.saveRecord('depreciationItems', { ...fields, id }, await attachmentEditor.getEdits()),
  });
  const schedule = scheduleSchema.safeParse(useWatch({ control: form.control })).data;

  return (
    <FormScreen form={form} submitLabel={t('common.save')}>
      <Field name="name" label={t('depreciation.itemName')} Input={TextBox} autoFocus={!item} />
      <Field name="cost" label={t('depreciation.cost')} Input={MoneyBox} />
      <Field name="purchaseDate" label={t('depreciation.purchaseDate')} Input={DateBox} />
      <Field
        name="lifetimeYears"
        label={t('depreciation.lifetime')}
        hint={t('depreciation.lifetimeHint')}
        Input={NumberBox}
        inputMode="numeric"
      />
      {schedule && (
        <Card>
          <Row>
            <Figure
              variant="figure"
              label={t('depreciation.yearlyAmount')}
              amount={getYearlyAmount(schedule)}
              testID="yearly-amount"
            />
            <Figure
              variant="figure"
              label={t('depreciation.remainingValue')}
              amount={getRemainingValue(schedule, today)}
              testID="remaining-value"
            />
          </Row>
        </Card>
      )}
      <DecliningBalanceNote houseId={houseId} />
      <AttachmentsField label={t('attachments.title')} editor={attachmentEditor} />
      {item && (
        <DeleteRecordButton
          collection="depreciationItems"
          record={item}
          name={item.name}
          label={t('depreciation.delete')}
          form={form}
        />
      )}
    </FormScreen>
  );
};

export default DepreciationFormScreen;

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AttachmentsField from '../../components/attachments/AttachmentsField';
import Banner from '../../components/common/Banner';
import ChipGroup from '../../components/common/ChipGroup';
import DateBox from '../../components/form/DateBox';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import MoneyBox from '../../components/form/MoneyBox';
import SwitchField from '../../components/form/SwitchField';
import TextBox from '../../components/form/TextBox';
import CategoryField from '../../components/records/CategoryField';
import DeleteRecordButton from '../../components/records/DeleteRecordButton';
import ScheduleFields from '../../components/records/ScheduleFields';
import SupplierSuggestions from '../../components/records/SupplierSuggestions';
import { useServices } from '../../context/ServicesContext';
import { convertToRule, expenseFormSchema, getExpenseFormValues } from '../../forms/expenseForm';
import { useAttachmentEditor } from '../../hooks/useAttachmentEditor';
import { useRecord, useRecordId, useToday } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useHouseOptions } from '../../hooks/useOptions';
import { selectRecord } from '../../store/booksSelectors';

const ExpenseFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { records, recurring } = useServices();
  const { expenseId, houseId } = route.params ?? {};
  const today = useToday();
  const houseOptions = useHouseOptions();
  const expense = useRecord('expenses', expenseId);
  const rule = useSelector((state) =>
    selectRecord(state, 'recurringRules', expense?.recurringRuleId),
  );
  const id = useRecordId(expenseId);
  const attachmentEditor = useAttachmentEditor({ ownerId: id, kind: 'receipt' });
  const onlyHouseId = houseOptions.length === 1 ? houseOptions[0].value : undefined;

  const form = useEditorForm({
    schema: expenseFormSchema,
    defaultValues: getExpenseFormValues(expense, { houseId: houseId ?? onlyHouseId, today }),
    isStoredRecord: Boolean(expense),
    hasOtherChanges: attachmentEditor.hasChanges,
    onSave: async (fields) => {
      const attachmentEdits = await attachmentEditor.getEdits();
      if (fields.isRecurring)
        await recurring.createRule({ ...convertToRule(fields), id }, attachmentEdits);
      else await records.saveRecord('expenses', { ...fields, id }, attachmentEdits);
    },
  });
  const [isRecurring, selectedHouseId] = useWatch({
    control: form.control,
    name: ['isRecurring', 'houseId'],
  });
  // They differ if another device deletes the selected house and leaves one.
  const hasHouseField = !onlyHouseId || selectedHouseId !== onlyHouseId;
  const editRule = () => navigation.replace('RecurringRuleForm', { ruleId: rule.id });

  return (
    <FormScreen form={form} submitLabel={t('common.save')}>
      {rule && (
        <Banner
          message={t('recurring.instanceNote')}
          action={{ label: t('recurring.editRule'), onPress: editRule }}
        />
      )}
      <AttachmentsField label={t('expenses.attachments')} editor={attachmentEditor} />
      <Field name="amount" label={t('fields.amount')} Input={MoneyBox} autoFocus={!expense} />
      <Field name="supplier" label={t('expenses.supplier')} Input={TextBox} autoCorrect={false} />
      {!expense && <SupplierSuggestions recallsHouse={!houseId} />}
      {hasHouseField && (
        <Field name="houseId" label={t('fields.house')} Input={ChipGroup} options={houseOptions} />
      )}
      <CategoryField name="category" />
      <Field name="date" label={t('fields.date')} Input={DateBox} />
      {!expense && (
        <SwitchField
          name="isRecurring"
          label={t('recurring.toggle')}
          hint={t('recurring.toggleHint')}
        />
      )}
      {isRecurring && <ScheduleFields />}
      {expense && (
        <DeleteRecordButton
          collection="expenses"
          record={expense}
          name={expense.supplier}
          label={t('expenses.delete')}
          form={form}
        />
      )}
    </FormScreen>
  );
};

export default ExpenseFormScreen;

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { recurringRuleSchema } from '../../../domain/schemas/recurringRule';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import DateBox from '../../components/form/DateBox';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import MoneyBox from '../../components/form/MoneyBox';
import TextBox from '../../components/form/TextBox';
import CategoryField from '../../components/records/CategoryField';
import ScheduleFields from '../../components/records/ScheduleFields';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useBooks, useRecord } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useNextDueText } from '../../hooks/useNextDueText';
import { showToast } from '../../utils/toast';

const RecurringRuleFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { recurring } = useServices();
  const { choose } = useDialog();
  const getNextDueText = useNextDueText();
  const { expenses } = useBooks();
  const rule = useRecord('recurringRules', route.params.ruleId);

  const form = useEditorForm({
    schema: recurringRuleSchema,
    defaultValues: { endDate: '', ...rule },
    isStoredRecord: true,
    onSave: (fields) => recurring.updateRule({ ...fields, id: rule.id }),
  });
  const editedRule = recurringRuleSchema.safeParse(useWatch({ control: form.control })).data;
  const nextDueText =
    editedRule && getNextDueText({ ...editedRule, lastGenerated: rule.lastGenerated });

  const deletion = useAction(async () => {
    const instances = expenses.filter((expense) => expense.recurringRuleId === rule.id);
    const instancesToDelete = await choose({
      title: t('records.deleteTitle', { name: rule.template.supplier }),
      message: t('recurring.deleteMessage', { count: instances.length }),
      options: [
        { value: [], label: t('recurring.keepInstances') },
        { value: instances, label: t('recurring.deleteInstances'), variant: 'danger' },
      ],
    });
    if (!instancesToDelete) return;
    await recurring.deleteRule(rule, instancesToDelete);
    showToast(t('common.deleted'));
    form.close();
  });

  return (
    <FormScreen form={form} submitLabel={t('common.save')}>
      <Banner title={nextDueText} message={t('recurring.changeNote')} />
      <Field name="template.amount" label={t('fields.amount')} Input={MoneyBox} />
      <Field name="template.supplier" label={t('expenses.supplier')} Input={TextBox} />
      <CategoryField name="template.category" />
      <Field name="startDate" label={t('fields.startDate')} Input={DateBox} />
      <ScheduleFields />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('recurring.delete')}
        onPress={deletion.run}
      />
    </FormScreen>
  );
};

export default RecurringRuleFormScreen;

import { useTranslation } from 'react-i18next';

import { UNIT_TYPES } from '../../../domain/schemas/house';
import ChipGroup from '../../components/common/ChipGroup';
import SectionTitle from '../../components/common/SectionTitle';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import TextBox from '../../components/form/TextBox';
import DeleteHouseButton from '../../components/houses/DeleteHouseButton';
import DepreciationMethodFields from '../../components/tax/DepreciationMethodFields';
import TaxSettingsFields from '../../components/tax/TaxSettingsFields';
import { useServices } from '../../context/ServicesContext';
import { convertToHouse, createHouseFormValues, houseFormSchema } from '../../forms/houseForm';
import { useCurrentYear, useRecord, useRecordId } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useOptions } from '../../hooks/useOptions';
import { useTaxSettingQuestion } from '../../hooks/useTaxSettingQuestion';

const HouseFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { houses } = useServices();
  const house = useRecord('houses', route.params?.houseId);
  const id = useRecordId(house?.id);
  const unitTypeOptions = useOptions('unitTypes', UNIT_TYPES);
  const currentYear = useCurrentYear();
  const askForFromYear = useTaxSettingQuestion(house);

  const form = useEditorForm({
    schema: houseFormSchema,
    defaultValues: createHouseFormValues(house, currentYear),
    onSave: async (values) => {
      const taxSettings = await askForFromYear(values.taxSettings);
      if (!taxSettings) return false;
      const saveHouse = house ? houses.updateHouse : houses.createHouse;
      await saveHouse(convertToHouse({ ...values, taxSettings, id }));
    },
  });

  return (
    <FormScreen form={form} submitLabel={t('common.save')}>
      <Field name="name" label={t('fields.name')} Input={TextBox} autoFocus={!house} />
      <Field
        name="address"
        label={t('houses.address')}
        Input={TextBox}
        autoComplete="street-address"
      />
      <Field
        name="unitType"
        label={t('houses.unitType')}
        Input={ChipGroup}
        options={unitTypeOptions}
      />
      <Field
        name="note"
        label={t('common.optional', { label: t('houses.note') })}
        Input={TextBox}
        multiline
      />
      <SectionTitle title={t('taxSettings.title')} />
      <TaxSettingsFields />
      <DepreciationMethodFields />
      {house && <DeleteHouseButton house={house} form={form} />}
    </FormScreen>
  );
};

export default HouseFormScreen;

import { useTranslation } from 'react-i18next';

import { houseSchema, UNIT_TYPES } from '../../../domain/schemas/house';
import ChipGroup from '../../components/common/ChipGroup';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import TextBox from '../../components/form/TextBox';
import DeleteHouseButton from '../../components/houses/DeleteHouseButton';
import { useServices } from '../../context/ServicesContext';
import { useRecord, useRecordId } from '../../hooks/useBooks';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useOptions } from '../../hooks/useOptions';

const HouseFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { houses } = useServices();
  const house = useRecord('houses', route.params?.houseId);
  const id = useRecordId(house?.id);
  const unitTypeOptions = useOptions('unitTypes', UNIT_TYPES);

  const form = useEditorForm({
    schema: houseSchema,
    defaultValues: { name: '', address: '', unitType: 'apartment', note: '', ...house },
    onSave: async (fields) => {
      const saveHouse = house ? houses.updateHouse : houses.createHouse;
      await saveHouse({ ...fields, id });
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
      {house && <DeleteHouseButton house={house} form={form} />}
    </FormScreen>
  );
};

export default HouseFormScreen;

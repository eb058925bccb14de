import { useTranslation } from 'react-i18next';

import DigitsBox, { TAX_ID_GROUPS } from '../form/DigitsBox';
import Field from '../form/Field';
import NumberBox from '../form/NumberBox';
import TextBox from '../form/TextBox';

const ProfileFields = () => {
  const { t } = useTranslation();
  return (
    <>
      <Field
        name="name"
        label={t('fields.name')}
        Input={TextBox}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field
        name="taxId"
        label={t('profile.taxId')}
        hint={t('profile.taxIdHint')}
        Input={DigitsBox}
        groupLengths={TAX_ID_GROUPS}
      />
      <Field
        name="taxRate"
        label={t('profile.taxRateField')}
        hint={t('profile.taxRateHint')}
        Input={NumberBox}
        scale={100}
      />
    </>
  );
};

export default ProfileFields;

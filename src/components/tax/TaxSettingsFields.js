import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HOUSE_USES, MAX_TAX_SETTINGS } from '../../../domain/schemas/house';
import { useCurrentYear } from '../../hooks/useBooks';
import { useOptions } from '../../hooks/useOptions';
import { SPACING } from '../../theme/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Field from '../form/Field';
import NumberBox from '../form/NumberBox';
import SelectBox from '../form/SelectBox';
import FromYearField from './FromYearField';

const UseAndShareFields = ({ index }) => {
  const { t } = useTranslation();
  const use = useWatch({ name: `taxSettings.${index}.use` });
  const options = useOptions('houseUses', HOUSE_USES, 'houseUseHints');

  return (
    <>
      <Field
        name={`taxSettings.${index}.use`}
        label={t('taxSettings.use')}
        hint={t(`houseUseHints.${use}`)}
        Input={SelectBox}
        options={options}
      />
      <Field
        name={`taxSettings.${index}.sharePercent`}
        label={t('taxSettings.share')}
        hint={index === 0 && t('taxSettings.shareHint')}
        Input={NumberBox}
      />
    </>
  );
};

/** Edits the list of listTaxSettings. Its first setting has no year, and the others are changes. */
const TaxSettingsFields = () => {
  const { t } = useTranslation();
  const currentYear = useCurrentYear();
  const { fields, append, remove } = useFieldArray({ name: 'taxSettings' });
  const settings = useWatch({ name: 'taxSettings' });
  const changeYears = settings.slice(1).map(({ fromYear }) => fromYear);

  const addChange = () =>
    append(
      { ...settings.at(-1), fromYear: changeYears.includes(currentYear) ? null : currentYear },
      { shouldFocus: false },
    );

  const renderChange = (key, index) => (
    <Card key={key} role="group" aria-label={t('taxSettings.change')} style={styles.change}>
      <Row isSpread>
        <AppText variant="cardTitle">{t('taxSettings.change')}</AppText>
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('taxSettings.removeChange')}
          onPress={() => remove(index)}
        />
      </Row>
      <FromYearField name={`taxSettings.${index}.fromYear`} label={t('taxSettings.fromYear')} />
      <UseAndShareFields index={index} />
    </Card>
  );

  return (
    <>
      {changeYears.some(Boolean) && (
        <AppText variant="cardTitle">
          {t('taxSettings.beforeYear', { year: Math.min(...changeYears.filter(Boolean)) })}
        </AppText>
      )}
      {fields.map(({ id }, index) =>
        index === 0 ? <UseAndShareFields key={id} index={0} /> : renderChange(id, index),
      )}
      {fields.length < MAX_TAX_SETTINGS && (
        <Row>
          <Button
            variant="text"
            icon="add"
            label={t('taxSettings.addChange')}
            onPress={addChange}
          />
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({ change: { gap: SPACING.card, paddingTop: SPACING.tight } });

export default TaxSettingsFields;

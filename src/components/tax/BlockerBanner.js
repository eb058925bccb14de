import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '../common/Banner';

/** Says why `year` cannot be filed, and links to the screen where that is fixed. */
const BlockerBanner = ({ code, year, hasOmissions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllTaxFree = code === 'nothingToReport' && hasOmissions;

  const actionByCode = {
    restoreIncomplete: {
      label: t('restore.resume'),
      onPress: () => navigation.navigate('Restore'),
    },
    taxIdMissing: { label: t('tax.addTaxId'), onPress: () => navigation.navigate('ProfileForm') },
    nothingToReport: {
      label: t('common.goToHouses'),
      onPress: () => navigation.popTo('Main', { screen: 'Houses' }),
    },
    incomeNegative: {
      label: t('tax.showIncome'),
      onPress: () => navigation.navigate('ReportLines', { year, kind: 'income' }),
    },
  };

  return (
    <Banner
      tone={isAllTaxFree ? 'info' : 'warning'}
      message={t(isAllTaxFree ? 'tax.allTaxFree' : `errors.${code}`, { year })}
      action={actionByCode[code]}
    />
  );
};

export default BlockerBanner;

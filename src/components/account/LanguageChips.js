import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../../domain/format';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useOptions } from '../../hooks/useOptions';
import ChipGroup from '../common/ChipGroup';

const LanguageChips = () => {
  const { t, i18n } = useTranslation();
  const options = useOptions('languages', LANGUAGES);
  const languageChange = useAction(useServices().language.setLanguage);
  return (
    <ChipGroup
      label={t('settings.language')}
      options={options}
      value={i18n.language}
      onChange={languageChange.run}
    />
  );
};

export default LanguageChips;

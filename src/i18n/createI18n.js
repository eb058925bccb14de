import { createInstance } from 'i18next';

import { LANGUAGES } from '../../domain/format';
import { setDocumentLanguage } from './setDocumentLanguage';
import { TEXT_MODULES } from './textModules';

const LANGUAGE_BY_DEVICE_LANGUAGE = { nb: 'nb', nn: 'nb', no: 'nb', en: 'en' };

export const createI18n = (deviceLanguages) => {
  const i18n = createInstance();
  i18n.on('languageChanged', setDocumentLanguage);
  i18n.init({
    lng: deviceLanguages.map((code) => LANGUAGE_BY_DEVICE_LANGUAGE[code]).find(Boolean) ?? 'en',
    fallbackLng: 'en',
    resources: {},
    // React Native renders every value as text.
    interpolation: { escapeValue: false },
  });
  for (const texts of TEXT_MODULES) {
    LANGUAGES.forEach((language) =>
      i18n.addResourceBundle(language, 'translation', texts[language], true),
    );
  }
  return i18n;
};

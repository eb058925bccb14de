import { LANGUAGES } from '../../domain/format';

const LANGUAGE_KEY = 'language';

export const createLanguageService = ({ adapters: { keyValueStore }, i18n }) => ({
  restoreLanguage: async () => {
    const [language] = await keyValueStore.getMany([LANGUAGE_KEY]);
    if (LANGUAGES.includes(language)) await i18n.changeLanguage(language);
  },

  setLanguage: async (language) => {
    await keyValueStore.setMany([[LANGUAGE_KEY, language]]);
    await i18n.changeLanguage(language);
  },
});

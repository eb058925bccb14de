import { createI18n } from '../../src/i18n/createI18n.js';

/** The `{ t, language }` that the domain's explanations take, with the app's own texts. */
export const createLocale = (language = 'en') => ({ t: createI18n([language]).t, language });

export const replaceNoBreakSpaces = (text) => text.replaceAll('\u00a0', ' ');

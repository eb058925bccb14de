import { useTranslation } from 'react-i18next';

/** The `{ t, language }` that the domain's explanations take. */
export const useLocale = () => {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language };
};

/** Screen readers choose their pronunciation by this attribute. */
export const setDocumentLanguage = (language) => {
  document.documentElement.lang = language;
};

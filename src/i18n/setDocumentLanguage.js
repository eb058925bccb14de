// A phone app has no document. See setDocumentLanguage.web.js.
export const setDocumentLanguage = () => {};

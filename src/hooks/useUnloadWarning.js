// A phone app has no page to unload. See useUnloadWarning.web.js.
export const useUnloadWarning = () => {};

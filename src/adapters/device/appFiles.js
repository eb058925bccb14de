// A phone has the app's files installed. See appFiles.web.js.
export const appFiles = { keepForOfflineUse: async () => {} };

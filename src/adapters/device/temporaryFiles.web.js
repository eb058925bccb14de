// A browser releases picked files and object URLs with the page.
export const removeTemporaryFiles = async () => {};

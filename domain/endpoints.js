export const FUNCTIONS_REGION = 'europe-west1';

/** Returns `url`. The error names the setting and omits the value, which may hold credentials. */
export const assertHttpsUrl = (name, url) => {
  if (!/^https:\/\/[^\s/]+(\/\S*)?$/i.test(url)) throw new Error(`${name} must be an https:// URL`);
  return url;
};

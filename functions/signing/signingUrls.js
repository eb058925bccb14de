/** The path, under the Signing page, to which the provider returns each party. */
export const RETURN_PATH_BY_PARTY = { landlord: 'landlord-return', tenant: 'tenant-return' };

export const PAGE_FUNCTION_NAME = 'signingPage';

export const getPageUrl = ({ getPublicUrl }, ...pathSegments) =>
  [getPublicUrl(), PAGE_FUNCTION_NAME, ...pathSegments].join('/');

export const getReturnUrl = (adapters, party, language) =>
  getPageUrl(adapters, RETURN_PATH_BY_PARTY[party], language);

export const getCallbackUrl = ({ getPublicUrl }, contractId) =>
  `${getPublicUrl()}/signingCallback?contractId=${contractId}`;

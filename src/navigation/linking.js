import { SIGNED_IN_ROUTES } from './routes';

const parseYear = (text) => (/^\d{4}$/.test(text) ? Number(text) : undefined);

const createScreensConfig = (routes) =>
  Object.fromEntries(
    routes.map(({ name, path, tabs }) => [
      name,
      { path, parse: { year: parseYear }, screens: tabs && createScreensConfig(tabs) },
    ]),
  );

export const LINKING = {
  prefixes: ['leiebok://'],
  // Main lies under every linked screen, so that Back works after a reload.
  config: { initialRouteName: 'Main', screens: createScreensConfig(SIGNED_IN_ROUTES) },
};

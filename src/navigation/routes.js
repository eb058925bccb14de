// A route is { name, component, path, titleKey, options? }. A tab also has `icon`, and a route
// that contains a tab navigator has `tabs`.
import { ACCOUNT_ROUTES } from './routes/accountRoutes';
import { BACKUP_ROUTES } from './routes/backupRoutes';
import { CONTRACT_ROUTES } from './routes/contractRoutes';
import { FINANCE_ROUTES } from './routes/financeRoutes';
import { HOUSE_ROUTES } from './routes/houseRoutes';
import { IMPORT_ROUTES } from './routes/importRoutes';
import { MAIN_ROUTE } from './routes/mainRoute';
import { RECORD_ROUTES } from './routes/recordRoutes';
import { TAX_ROUTES } from './routes/taxRoutes';
import { TENANCY_ROUTES } from './routes/tenancyRoutes';

export const SIGNED_IN_ROUTES = [
  // The first route is the initial one.
  MAIN_ROUTE,
  ...ACCOUNT_ROUTES,
  ...CONTRACT_ROUTES,
  ...BACKUP_ROUTES,
  ...FINANCE_ROUTES,
  ...HOUSE_ROUTES,
  ...IMPORT_ROUTES,
  ...RECORD_ROUTES,
  ...TAX_ROUTES,
  ...TENANCY_ROUTES,
];

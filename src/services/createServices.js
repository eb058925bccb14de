import { createAccountService } from './accountService';
import { createAttachmentService } from './attachmentService';
import { createBackupService } from './backupService';
import { createContractService } from './contractService';
import { createDocumentService } from './documentService';
import { createFailedEntryService } from './failedEntryService';
import { createHouseService } from './houseService';
import { createImportService } from './importService';
import { createLanguageService } from './languageService';
import { createRecordService } from './recordService';
import { createRecurringService } from './recurringService';
import { createRestoreService } from './restoreService';
import { createServerService } from './serverService';
import { createSessionService } from './sessionService';
import { createSigningService } from './signingService';
import { createSnoozeService } from './snoozeService';
import { createSyncService } from './syncService';
import { createTaxService } from './taxService';
import { createTenancyService } from './tenancyService';

// A factory receives `adapters`, `store`, `i18n` and every service listed above it.
const SERVICE_FACTORIES = {
  language: createLanguageService,
  sync: createSyncService,
  server: createServerService,
  session: createSessionService,
  account: createAccountService,
  attachments: createAttachmentService,
  backups: createBackupService,
  restores: createRestoreService,
  records: createRecordService,
  documents: createDocumentService,
  contracts: createContractService,
  signing: createSigningService,
  failedEntries: createFailedEntryService,
  houses: createHouseService,
  imports: createImportService,
  recurring: createRecurringService,
  tax: createTaxService,
  tenancies: createTenancyService,
  snoozes: createSnoozeService,
};

export const createServices = (dependencies) => {
  const services = {};
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService({ ...dependencies, ...services });
  }
  return services;
};

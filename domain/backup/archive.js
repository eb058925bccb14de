// The target of the app's dynamic import. With one target, the web build has one chunk for both.
export { readBackup } from './backupReader.js';
export { createBackupWriter } from './backupWriter.js';

import BackupScreen from '../../screens/backup/BackupScreen';
import RestoreScreen from '../../screens/backup/RestoreScreen';

export const BACKUP_ROUTES = [
  { name: 'Backup', component: BackupScreen, path: 'settings/backup', titleKey: 'backup.title' },
  {
    name: 'Restore',
    component: RestoreScreen,
    path: 'settings/restore',
    titleKey: 'restore.title',
  },
];

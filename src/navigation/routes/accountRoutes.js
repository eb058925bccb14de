import DeleteAccountScreen from '../../screens/account/DeleteAccountScreen';
import ProfileFormScreen from '../../screens/account/ProfileFormScreen';
import ProfileSetupScreen from '../../screens/account/ProfileSetupScreen';
import SignInScreen from '../../screens/account/SignInScreen';
import SyncStatusScreen from '../../screens/account/SyncStatusScreen';

export const SIGNED_OUT_ROUTES = [
  {
    name: 'SignIn',
    component: SignInScreen,
    titleKey: 'signIn.title',
    options: { headerShown: false },
  },
];

export const PROFILE_SETUP_ROUTES = [
  { name: 'ProfileSetup', component: ProfileSetupScreen, titleKey: 'profile.setupTitle' },
];

export const ACCOUNT_ROUTES = [
  {
    name: 'ProfileForm',
    component: ProfileFormScreen,
    path: 'settings/profile',
    titleKey: 'profile.title',
  },
  {
    name: 'SyncStatus',
    component: SyncStatusScreen,
    path: 'settings/sync',
    titleKey: 'sync.title',
  },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'settings/delete-account',
    titleKey: 'deleteAccount.title',
  },
];

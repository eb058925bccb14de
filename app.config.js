const PRIMARY_COLOR = '#0369a1';

// Google's iOS SDK returns to the app through the client id, reversed, as a URL scheme.
const listGooglePlugins = (iosClientId) => {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
};

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Leiebok uses the camera to photograph receipts and the home you let.',
    NSPhotoLibraryUsageDescription: 'Leiebok attaches the photos that you choose to your records.',
  },
  nb: {
    NSCameraUsageDescription:
      'Leiebok bruker kameraet til å ta bilde av kvitteringer og boligen du leier ut.',
    NSPhotoLibraryUsageDescription: 'Leiebok legger ved bildene du velger.',
  },
};

const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'OtherDataTypes',
  'OtherFinancialInfo',
  'OtherUserContent',
  'PhotosorVideos',
  'PhysicalAddress',
  'UserID',
];

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  // SQLite calls these APIs and has no manifest. `pod install` adds those of the other libraries.
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
      NSPrivacyAccessedAPITypeReasons: ['C617.1'],
    },
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    },
  ],
};

export const createAppConfig = ({ assetsDirectory, identifier }) => ({
  name: 'Leiebok',
  slug: 'leiebok',
  version: '1.0.0',
  scheme: 'leiebok',
  // The screens have no side insets for a phone's camera cutout. An iPad still rotates.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: `${assetsDirectory}/icon.png`,
  locales: { en: { ios: PERMISSION_TEXTS.en }, nb: { ios: PERMISSION_TEXTS.nb } },
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: identifier,
    // The cache holds the tax ID, and a restored outbox would be sent twice.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
      monochromeImage: `${assetsDirectory}/monochrome-icon.png`,
      backgroundColor: PRIMARY_COLOR,
    },
    // Libraries and the Expo template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { output: 'single', favicon: `${assetsDirectory}/favicon.png`, themeColor: PRIMARY_COLOR },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: `${assetsDirectory}/splash-icon.png`,
        imageWidth: 200,
        backgroundColor: PRIMARY_COLOR,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'nb'] }],
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
    '@config-plugins/react-native-pdf',
    ...listGooglePlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
  ],
});

export default createAppConfig({ assetsDirectory: './assets', identifier: 'no.leiebok.app' });

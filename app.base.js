// The configuration that the production app (app.config.js) and the dev app (dev/app.config.js) share.
const path = require('node:path');

const palette = require('./components/ui/palette.json');
const permissionPrompts = require('./locales/permissionPrompts.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'com.siteslip.app';

/** Returns the Expo config of the project in the directory `projectRoot`. */
function createAppConfig(projectRoot) {
  const resolvePath = (repositoryPath) => `./${path.relative(projectRoot, path.join(__dirname, repositoryPath))}`;
  const splashImage = resolvePath('assets/splash.png');
  return {
    name: 'Siteslip',
    slug: 'siteslip',
    scheme: 'siteslip',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    // Android words its own permission prompts.
    locales: Object.fromEntries(Object.entries(permissionPrompts).map(([language, ios]) => [language, { ios }])),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true, RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/monochrome-icon.png'),
        backgroundColor: palette.light.primary,
      },
      // The project template and the libraries add these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_CONTACTS',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      'expo-sqlite',
      '@react-native-community/datetimepicker',
      // Every language of the app runs left to right, also on a phone whose own language does not.
      ['expo-localization', { supportedLocales: Object.keys(permissionPrompts), supportsRTL: false }],
      ['expo-contacts', { contactsPermission: permissionPrompts.en.NSContactsUsageDescription }],
      [
        'expo-image-picker',
        {
          photosPermission: permissionPrompts.en.NSPhotoLibraryUsageDescription,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
      resolvePath('plugins/withAndroidBackupRules.js'),
      [resolvePath('plugins/withAndroidAccentColor.js'), { light: palette.light.primary, dark: palette.dark.primary }],
      [
        'expo-splash-screen',
        {
          image: splashImage,
          imageWidth: 180,
          backgroundColor: palette.light.background,
          dark: { image: splashImage, backgroundColor: palette.dark.background },
        },
      ],
    ],
  };
}

module.exports = { createAppConfig };

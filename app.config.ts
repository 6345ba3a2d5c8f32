import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// Set both for your Apple Developer account. The extensions and the App Group derive from them.
const APPLE_IDENTITY: { bundleIdentifier: string; appleTeamId?: string } = {
  bundleIdentifier: 'app.ajar.pause',
  appleTeamId: undefined,
};

const APP_GROUP_IDENTIFIER = `group.${APPLE_IDENTITY.bundleIdentifier}`;

const FONT_FILES = ['500Medium', '700Bold', '900Black'].map(
  (weight) => `@expo-google-fonts/archivo/${weight}/Archivo_${weight}.ttf`,
);

const QUICK_ACTIONS = [
  { id: 'stuck', title: "I'm stuck scrolling", icon: 'symbol:door.left.hand.open' },
  { id: 'urge', title: 'Urge Wave', icon: 'symbol:water.waves' },
  { id: 'breathe', title: 'Breathe', icon: 'symbol:wind' },
];

const config: ExpoConfig = {
  name: 'Ajar',
  slug: 'ajar',
  version,
  scheme: 'ajar',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: {
    ...APPLE_IDENTITY,
    buildNumber: '1',
    supportsTablet: false,
    icon: {
      light: './assets/images/icon-light.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    entitlements: {
      'com.apple.developer.family-controls': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': [APP_GROUP_IDENTIFIER],
    },
    infoPlist: { AppGroupIdentifier: APP_GROUP_IDENTIFIER },
    config: { usesNonExemptEncryption: false },
    // `pod install` adds the required-reason APIs that the libraries declare.
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  plugins: [
    // Mods run in reverse order, so this one runs after every library's.
    './plugins/withoutNetworkCapabilities',
    './plugins/withScreenTimeTargets',
    ['@bacons/apple-targets', { root: './modules/screen-time/ios/targets' }],
    ['expo-audio', { microphonePermission: false, enableBackgroundPlayback: true }],
    // An app built with the iOS 27 SDK terminates at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-font', { fonts: FONT_FILES }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Ajar uses Face ID to keep your journal private.' },
    ],
    ['expo-quick-actions', { iosActions: QUICK_ACTIONS }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0B1020' },
      },
    ],
  ],
};

export default config;

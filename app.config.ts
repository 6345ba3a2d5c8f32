import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Ajar',
  slug: 'ajar',
  version,
  scheme: 'ajar',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};

export default config;

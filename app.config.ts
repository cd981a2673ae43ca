import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.coverslip';
const NAVY = '#061D2A';

const config: ExpoConfig = {
  name: 'Coverslip',
  slug: 'coverslip',
  scheme: 'coverslip',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: NAVY,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: 'single', themeColor: NAVY },
  plugins: [],
};

export default config;

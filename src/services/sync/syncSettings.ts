export interface CloudKitSettings {
  origin: string;
  container: string;
  environment: string;
  apiToken: string;
}

// Expo writes these into the bundle only where they are spelled out in full.
export const cloudKitSettings: CloudKitSettings = {
  origin:
    process.env.EXPO_PUBLIC_CLOUDKIT_ORIGIN || 'https://api.apple-cloudkit.com',
  container: process.env.EXPO_PUBLIC_CLOUDKIT_CONTAINER ?? '',
  environment: process.env.EXPO_PUBLIC_CLOUDKIT_ENVIRONMENT || 'production',
  apiToken: process.env.EXPO_PUBLIC_CLOUDKIT_API_TOKEN ?? '',
};

/** A build without a container has no sync, and must not sell it. */
export const isSyncSetUp: boolean =
  cloudKitSettings.container !== '' && cloudKitSettings.apiToken !== '';

import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Farwatch',
  slug: 'farwatch',
  scheme: 'farwatch',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: process.env.API_URL },
};

export default config;

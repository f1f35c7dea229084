import Config from 'react-native-config';

export function readApiBaseUrl(): string {
  const url = Config.API_BASE_URL;
  if (!url) {
    throw new Error('API_BASE_URL is not set in .env');
  }
  // iOS would allow cleartext to a local address, which Metro needs in development.
  if (!__DEV__ && !url.startsWith('https://')) {
    throw new Error(`API_BASE_URL must start with https:// in a release build, got ${url}`);
  }
  return url.replace(/\/$/, '');
}

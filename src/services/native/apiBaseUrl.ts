import Config from 'react-native-config';

export function readApiBaseUrl(): string {
  if (!Config.API_BASE_URL) {
    throw new Error('API_BASE_URL is not set in .env');
  }
  return Config.API_BASE_URL.replace(/\/$/, '');
}

import Config from 'react-native-config';

/** iOS would allow cleartext to any local address, which Metro needs in development. */
const SECURE_URL_PATTERN = /^(https:\/\/|http:\/\/localhost([:/]|$))/;

export function readApiBaseUrl(): string {
  const url = Config.API_BASE_URL;
  if (!url) {
    throw new Error('API_BASE_URL is not set in .env');
  }
  if (!SECURE_URL_PATTERN.test(url)) {
    throw new Error(`API_BASE_URL must use HTTPS unless its host is localhost, got ${url}`);
  }
  return url.replace(/\/$/, '');
}

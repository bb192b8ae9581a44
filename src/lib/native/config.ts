import Config from 'react-native-config';

export const readApiUrl = (): string => {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set: add it to .env and rebuild the app');
  }
  return Config.API_URL.replace(/\/$/, '');
};

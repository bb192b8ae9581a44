import Config from 'react-native-config';
import {readApiUrl} from './config';

jest.mock('react-native-config', () => ({}));

it('removes the trailing slash of API_URL', () => {
  Config.API_URL = 'https://api.example/';

  expect(readApiUrl()).toBe('https://api.example');
});

it('throws without API_URL', () => {
  Config.API_URL = undefined;

  expect(readApiUrl).toThrow('API_URL is not set');
});

import Constants from 'expo-constants';
import { getApiUrl } from '../../app/services/apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

test.each([undefined, 'pushrod.example'])('an API_URL of %s fails with its cause', (apiUrl) => {
  Constants.expoConfig.extra.apiUrl = apiUrl;
  expect(getApiUrl).toThrow(`API_URL must be an http(s) URL, but is ${apiUrl}`);
});

import Constants from 'expo-constants';

export function getApiUrl() {
  const { apiUrl } = Constants.expoConfig.extra;
  if (/^https?:\/\//.test(apiUrl)) return apiUrl;
  throw new Error(
    `API_URL must be an http(s) URL, but is ${apiUrl}. Set it in app/.env and rebuild.`,
  );
}

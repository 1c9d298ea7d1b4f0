import Constants from 'expo-constants';

export const getApiUrl = () => Constants.expoConfig.extra.apiUrl;

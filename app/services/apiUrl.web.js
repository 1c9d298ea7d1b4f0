export const getApiUrl = () => window.location.origin;

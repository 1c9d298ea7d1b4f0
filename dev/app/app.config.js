export default {
  name: 'Pushrod',
  slug: 'pushrod',
  userInterfaceStyle: 'dark',
  web: { bundler: 'metro', favicon: '../../app/assets/favicon.png' },
  extra: { apiUrl: process.env.API_URL },
};

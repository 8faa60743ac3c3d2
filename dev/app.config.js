export default {
  name: 'Ochava',
  slug: 'ochava-preview',
  scheme: 'ochava',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/images/icon.png' },
  extra: { router: { sitemap: false } },
};

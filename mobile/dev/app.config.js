module.exports = {
  name: 'Skiffbook',
  slug: 'skiffbook-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
};

module.exports = {
  name: 'Chamak',
  slug: 'chamak',
  scheme: 'chamak',
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
};

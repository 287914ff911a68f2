const { expo } = require('../app.json');

const { name, slug, scheme, version, orientation, userInterfaceStyle } = expo;

// The native settings stay in the root project, from which the development build is made.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { lang: 'en-GB', favicon: '../assets/logo.png' },
};

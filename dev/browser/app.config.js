require('tsx/cjs');
const { name, slug, scheme, version, userInterfaceStyle } =
  require('../../app.config.ts').baseConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['web'],
  web: { favicon: '../../assets/icon.png' },
};

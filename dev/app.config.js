const rootConfig = require('../app.config');

// Native projects are generated from the root, so the bundler needs no icons or config plugins.
const { name, slug, scheme, version, platforms } = rootConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: [...platforms, 'web'],
  web: { output: 'single' },
};

const { createAppConfig } = require('../app.base');

const config = createAppConfig(__dirname);

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', favicon: config.icon },
};

const { createAppConfig } = require('./app.base');

module.exports = createAppConfig(__dirname);

const { createAppConfig } = require('./app.base');

module.exports = () => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the server's https:// address, but is "${apiUrl}"`);
  }
  return createAppConfig(__dirname);
};

/** Stops a release build that could never reach its server. All other settings are in app.json. */
module.exports = ({ config }) => {
  if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('Set EXPO_PUBLIC_API_URL to an https:// address: phones refuse plain HTTP.');
  }
  return config;
};

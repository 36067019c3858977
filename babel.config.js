const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

/** Stops a release bundle, and with it the Gradle or Xcode build. */
function validateReleaseApiUrl(apiUrl = '') {
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `A release build requires WELLMET_API_URL to be an https:// URL, received "${apiUrl}". See docs/phone-builds.md.`,
    );
  }
}

module.exports = api => {
  if (api.env('production')) {
    validateReleaseApiUrl(process.env.WELLMET_API_URL);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    env: {
      // As with Metro's inline requires, a test file loads only the modules that it uses.
      test: {
        presets: [
          [
            'module:@react-native/babel-preset',
            {lazyImportExportTransform: () => true},
          ],
        ],
        plugins: ['react-native-paper/babel'],
      },
      production: {
        plugins: [
          [
            'transform-inline-environment-variables',
            {include: ['WELLMET_API_URL']},
          ],
        ],
      },
    },
  };
};

// JavaScript, because metro.config.js loads it without a TypeScript loader.

/**
 * Throws unless `environment` holds every setting that a release bundle needs.
 *
 * @param {Record<string, string | undefined>} environment
 * @returns {void}
 */
function checkReleaseConfig(environment) {
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build needs an HTTPS URL in EXPO_PUBLIC_API_URL, received "${apiUrl}". See docs/release.md.`,
    );
  }
  for (const name of ['EXPO_PUBLIC_WEEKLY_PRODUCT_ID', 'EXPO_PUBLIC_YEARLY_PRODUCT_ID']) {
    if (!environment[name]) {
      throw new Error(`A release build needs ${name}. See docs/release.md.`);
    }
  }
}

module.exports = { checkReleaseConfig };

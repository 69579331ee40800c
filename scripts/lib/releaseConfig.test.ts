const { checkReleaseConfig } = require('./releaseConfig');

const validEnvironment = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_WEEKLY_PRODUCT_ID: 'sample.weekly',
  EXPO_PUBLIC_YEARLY_PRODUCT_ID: 'sample.yearly',
};

describe('checkReleaseConfig', () => {
  it('accepts an HTTPS URL and both product IDs, without a Sentry DSN', () => {
    expect(() => checkReleaseConfig(validEnvironment)).not.toThrow();
  });

  it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://', 'https://a b'])(
    'rejects the API URL %p',
    apiUrl => {
      const environment = { ...validEnvironment, EXPO_PUBLIC_API_URL: apiUrl };

      expect(() => checkReleaseConfig(environment)).toThrow('EXPO_PUBLIC_API_URL');
    },
  );

  it.each(['EXPO_PUBLIC_WEEKLY_PRODUCT_ID', 'EXPO_PUBLIC_YEARLY_PRODUCT_ID'])(
    'rejects a missing %s',
    name => {
      expect(() => checkReleaseConfig({ ...validEnvironment, [name]: undefined })).toThrow(name);
    },
  );
});

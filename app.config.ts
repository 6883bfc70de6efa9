import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Mall Loyalty',
  slug: 'mall-loyalty',
  scheme: 'mallloyalty',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;

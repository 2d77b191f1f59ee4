import type { ConfigPlugin } from 'expo/config-plugins';

const withHealthPrivacyRoute: ConfigPlugin = (config) => config; // SLOT

export default withHealthPrivacyRoute;

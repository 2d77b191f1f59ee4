import type { ConfigPlugin } from 'expo/config-plugins';

const withBackupRules: ConfigPlugin = (config) => config; // SLOT

export default withBackupRules;

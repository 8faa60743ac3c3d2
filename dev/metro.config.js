import path from 'node:path';

import { getDefaultConfig } from 'expo/metro-config';

const config = getDefaultConfig(import.meta.dirname);
config.watchFolders = [path.resolve(import.meta.dirname, '..')];

export default config;

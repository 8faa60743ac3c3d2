import path from 'node:path';

import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);
config.watchFolders = [path.resolve(import.meta.dirname, '..')];

export default config;

import { getDefaultConfig } from 'expo/metro-config';

const config = getDefaultConfig(import.meta.dirname);
config.resolver.assetExts.push('pmtiles', 'pbf');

export default config;

import { availableParallelism } from 'node:os';

import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const ES_MODULE_PACKAGES = [
  '@shopify/flash-list',
  '@maplibre',
  '@formatjs',
  'flatbush',
  'flatqueue',
  'memoize-one',
  'quick-lru',
  'robust-predicates',
];

function createProject(platform, preset) {
  const [nodeModulesPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev/preview'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['<rootDir>/test/feeds/'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    moduleNameMapper: {
      // Generated assets are absent from a fresh clone.
      '\\.(pmtiles|pbf|html)$': '<rootDir>/test/support/asset-stub.ts',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/test/support/icon-stub.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  // The first test of a file transforms and loads the whole app.
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
};

const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'eventsource-parser',
  'lucide-react-native',
  'opencc-js',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // core/ and server/ are tested by node:test.
  roots: ['<rootDir>/src', '<rootDir>/__mocks__'],
  testMatch: ['**/*.test.js'],
  transform: { '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES.join('|')})`],
  testTimeout: 180000,
};

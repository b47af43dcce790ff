const esmPackages = ['@exodus/bytes', 'p-limit', 'yocto-queue', 'i18n-js', 'make-plural', '@material/material-color-utilities']

// Plain Node, not jest-expo: the logic imports nothing native, and the HTTP tests need a real fetch.
module.exports = {
  testEnvironment: 'node',
  roots: ['src', 'tools', 'plugins'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')})/)`],
  testTimeout: 60_000
}

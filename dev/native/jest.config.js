module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/dev/native'],
  testEnvironment: 'node',
  testTimeout: 180000
};

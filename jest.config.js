module.exports = { projects: ['<rootDir>/tests/*/jest.config.js'], testTimeout: 60_000 };

module.exports = { ...require('../node-project')('detection'), globals: { __DEV__: false } };

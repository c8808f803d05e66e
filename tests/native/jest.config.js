module.exports = require('../node-project')('native');

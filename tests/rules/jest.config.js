module.exports = require('../node-project')('rules');

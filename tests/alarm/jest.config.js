module.exports = require('../node-project')('alarm');

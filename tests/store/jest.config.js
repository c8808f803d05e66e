module.exports = require('../node-project')('store');

module.exports = require('@postlark/mobile/babel.config');

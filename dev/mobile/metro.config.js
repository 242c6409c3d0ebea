module.exports = require('@postlark/mobile/metro.base.config')(__dirname);

module.exports = require('@postlark/mobile/tailwind.config');

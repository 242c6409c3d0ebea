const app = require('@postlark/mobile/app.config');

module.exports = { ...app, platforms: [...app.platforms, 'web'] };

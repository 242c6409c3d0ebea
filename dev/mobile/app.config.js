// These parts name files in mobile/, where the native projects are built.
const { icon, ios, android, plugins, ...app } = require('@postlark/mobile/app.config');

module.exports = { ...app, platforms: [...app.platforms, 'web'] };

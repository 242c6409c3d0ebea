// For `node --import` in a forked process: a launcher that is killed outright leaves nothing on its ports.
process.on('disconnect', () => process.kill(process.pid));
process.channel?.unref();

// For `node --import`: runs the server's source, decorators included, with no build step.
import { register } from 'node:module';

process.setSourceMapsEnabled(true);
register('./hooks.js', import.meta.url);

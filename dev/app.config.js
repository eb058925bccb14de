import { createAppConfig } from '../app.config.js';

export default createAppConfig({ assetsDirectory: '../assets', identifier: 'no.leiebok.app.dev' });

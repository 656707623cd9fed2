const path = require('node:path');

const createMetroConfig = require('../create-metro-config');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// The virtual environment and the generated audio hold thousands of files that Metro need not watch.
config.resolver.blockList = [config.resolver.blockList, /server[\\/](\.venv|instance)[\\/]/].flat();

module.exports = config;

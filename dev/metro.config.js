const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.dirname(__dirname);

// The app's source and packages are outside this project's directory.
config.watchFolders = ['src', 'node_modules'].map((name) => path.join(repositoryRoot, name));

module.exports = config;

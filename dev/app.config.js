const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, experiments } = getConfig(path.dirname(__dirname), { skipPlugins: true }).exp;

module.exports = { name, slug, experiments, platforms: ['web'], web: { favicon: './favicon.png' } };

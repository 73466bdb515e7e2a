const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single', favicon: '../assets/images/icon.png' },
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};

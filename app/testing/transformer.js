// Jest's Babel transformer. A library's file that comes out alike for both phones is transformed once.
const { createTransformer } = require('babel-jest');

/** All that Expo's Babel preset replaces with a value of the platform, outside a production build. */
const DIFFERS = /EXPO_OS|APP_MANIFEST/;

const results = new Map();

exports.createTransformer = (settings) => {
  const babel = createTransformer(settings);
  return {
    ...babel,
    process(source, file, options) {
      if (!file.includes('node_modules') || DIFFERS.test(source)) return babel.process(source, file, options);
      if (!results.has(file)) results.set(file, babel.process(source, file, options));
      return results.get(file);
    },
  };
};

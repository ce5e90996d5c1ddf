// Expo's Babel preset. Jest needs it named; Metro would pick it by itself.
module.exports = { presets: ['babel-preset-expo'] };

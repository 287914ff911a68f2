module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    test: {
      // Metro selects this profile for Hermes. Jest names no engine, and would compile to ES5.
      presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
    },
  },
};

// npm installs the preset below the expo package, which pins its version.
const expoPreset = require.resolve('babel-preset-expo', { paths: [require.resolve('expo')] });

module.exports = { presets: [expoPreset] };

// Metro finds this preset by itself, but Jest's iOS and Android presets do not.
module.exports = { presets: [['babel-preset-expo', { reanimated: false }]] };

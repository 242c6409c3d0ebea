/** NativeWind's Metro options, for the release and the development entry. */
module.exports = {
  input: require.resolve('./global.css'),
  // The default of 14 would make every size on a phone smaller than in a browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};

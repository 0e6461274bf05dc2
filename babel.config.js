module.exports = {
  presets: ['babel-preset-expo'],
  // The label viewer needs pdf.js as text, to run it inside a WebView or an iframe.
  plugins: [['inline-import', { extensions: ['.min.mjs'] }]],
  // Jest runs CommonJS, which has no dynamic import.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};

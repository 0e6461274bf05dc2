const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'PlanWidget',
  displayName: 'Kroplik',
  bundleIdentifier: '.widget',
  // containerBackground(for:) needs iOS 17.
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  colors: {
    $accent: { light: '#24452F', dark: '#93BE97' },
    $widgetBackground: { light: '#F6F4EA', dark: '#141710' },
    textPrimary: { light: '#1B1F1A', dark: '#ECEADB' },
    textSecondary: { light: '#4D5448', dark: '#B6B9A6' },
    planned: { light: '#2A516B', dark: '#94BBD6' },
  },
});

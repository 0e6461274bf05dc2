const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROVIDER_CLASS = 'pl.kroplik.widget.PlanWidgetProvider';

const PROVIDER_RECEIVER = {
  $: {
    'android:name': PROVIDER_CLASS,
    'android:exported': 'false',
    'android:label': '@string/plan_widget_name',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } }] },
  ],
  'meta-data': [
    {
      $: {
        'android:name': 'android.appwidget.provider',
        'android:resource': '@xml/plan_widget_info',
      },
    },
  ],
};

/**
 * Registers the widget of modules/home-widget in the app's manifest.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidWidget = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => receiver.$['android:name'] !== PROVIDER_CLASS,
    );
    application.receiver = [...otherReceivers, PROVIDER_RECEIVER];
    return manifestConfig;
  });

module.exports = withAndroidWidget;

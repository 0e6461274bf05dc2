import { deepStrictEqual, ok } from 'node:assert';

import { prebuildProject, type PrebuiltProject } from './prebuildProject';

const APP_GROUP_ID = 'group.pl.kroplik.app';
const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const PLATFORMS = ['android', 'ios'] as const;

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const EXPECTED_MODULE_CLASSES = {
  android: [
    'pl.kroplik.alarms.ExactAlarmsModule',
    'pl.kroplik.billing.StoreBillingModule',
    'pl.kroplik.widget.HomeWidgetModule',
  ],
  ios: ['HomeWidgetModule', 'StoreBillingModule'],
};

const EXPECTED_FILE_CONTENTS = {
  [ANDROID_MANIFEST_PATH]: [
    'pl.kroplik.widget.PlanWidgetProvider',
    '@xml/plan_widget_info',
    'android:scheme="kroplik"',
  ],
  'android/app/build.gradle': ["applicationId 'pl.kroplik.app'"],
  'android/gradle.properties': ['AsyncStorage_db_size_in_MB=256'],
  'ios/Kroplik.xcodeproj/project.pbxproj': ['PlanWidget.appex', 'pl.kroplik.app.widget'],
  'ios/Kroplik/Info.plist': ['<string>kroplik</string>'],
  'ios/Kroplik/Supporting/en.lproj/InfoPlist.strings': ['uses your location'],
  'ios/Kroplik/Supporting/pl.lproj/InfoPlist.strings': ['używa lokalizacji'],
  'ios/Kroplik/Kroplik.entitlements': [APP_GROUP_ID],
  'ios/.targets/PlanWidget/generated.entitlements': [APP_GROUP_ID],
  'modules/home-widget/ios/HomeWidgetModule.swift': [APP_GROUP_ID],
  'targets/widget/PrivacyInfo.xcprivacy': ['NSPrivacyAccessedAPICategoryUserDefaults'],
  'targets/widget/WidgetFrame.swift': [APP_GROUP_ID],
};

const EXPECTED_CRASHLYTICS_FILE_CONTENTS = {
  'android/app/build.gradle': ['com.google.gms.google-services', 'com.google.firebase.crashlytics'],
  'ios/Kroplik/AppDelegate.swift': ['FirebaseApp.configure()'],
  'ios/Podfile.properties.json': ['"ios.useFrameworks": "dynamic"'],
};

function checkFileContents(project: PrebuiltProject, expected: Record<string, string[]>): void {
  for (const [path, expectedTexts] of Object.entries(expected)) {
    const content = project.readFile(path);
    for (const text of expectedTexts) ok(content.includes(text), `${path} lacks ${text}`);
  }
}

function checkPermissions(project: PrebuiltProject): void {
  const manifest = project.readFile(ANDROID_MANIFEST_PATH);
  const permissions = [...manifest.matchAll(/<uses-permission android:name="(.+?)"[^>]*>/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name);
  deepStrictEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  // expo-dev-client adds the local network text and strips it from release builds.
  const usageKeys = project.readFile('ios/Kroplik/Info.plist').match(/NS\w+UsageDescription/g);
  deepStrictEqual(usageKeys?.sort(), [
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
}

function checkModuleLinking(project: PrebuiltProject): void {
  for (const platform of PLATFORMS) {
    const resolvedModules = project.runAutolinking('resolve', platform);
    for (const className of EXPECTED_MODULE_CLASSES[platform]) {
      ok(resolvedModules.includes(`"${className}"`), `${className} is not linked on ${platform}`);
    }
  }
}

function checkFirebaseLinking(project: PrebuiltProject, isExpected: boolean): void {
  for (const platform of PLATFORMS) {
    const libraries = project.runAutolinking('react-native-config', platform);
    for (const name of ['@react-native-firebase/app', '@react-native-firebase/crashlytics']) {
      const isLinked = libraries.includes(`"${name}"`);
      ok(isLinked === isExpected, `${name} on ${platform}: isLinked=${isLinked}`);
    }
  }
}

export function checkDefaultBuild(directory: string): void {
  const project = prebuildProject(directory, { hasFirebase: false });
  checkFileContents(project, EXPECTED_FILE_CONTENTS);
  checkPermissions(project);
  checkModuleLinking(project);
  checkFirebaseLinking(project, false);
}

export function checkCrashlyticsBuild(directory: string): void {
  const project = prebuildProject(directory, { hasFirebase: true });
  checkFileContents(project, EXPECTED_CRASHLYTICS_FILE_CONTENTS);
  checkFirebaseLinking(project, true);
}

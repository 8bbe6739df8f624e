/** What app.json cannot say about the Android build. */

const { readFileSync, writeFileSync, readdirSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidStyles,
  withFinalizedMod,
  withGradleProperties,
} = require('expo/config-plugins');

const GRADLE_PROPERTIES = {
  // AsyncStorage stops at 6 MB, which five years of journal and a restore beside them would pass.
  AsyncStorage_db_size_in_MB: '200',
  // The live word's notification uses channels and a timeout, both from Android 8.
  'android.minSdkVersion': '26',
};

function rewrite(file, from, to) {
  const text = readFileSync(file, 'utf8');
  if (!text.includes(from)) throw new Error(`Expected ${from} in ${file}`);
  writeFileSync(file, text.replace(from, to));
}

function withProperties(config) {
  return withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((item) => !(item.key in GRADLE_PROPERTIES));
    const ours = Object.entries(GRADLE_PROPERTIES).map(([key, value]) => ({ type: 'property', key, value }));
    return { ...mod, modResults: [...others, ...ours] };
  });
}

/** The system draws the time picker and the text handles in the theme's colours. This grey reads on light and dark. */
function withGreyTheme(config) {
  const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
  return withAndroidStyles(config, (mod) => {
    assignStylesValue(mod.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'colorAccent',
      value: '#767676',
    });
    return mod;
  });
}

/** Release builds cannot reach the network, but a development build must reach Metro. */
function allowInternetWhileDeveloping(source) {
  const permission = '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>';
  for (const variant of readdirSync(source).filter((name) => name.startsWith('debug'))) {
    rewrite(join(source, variant, 'AndroidManifest.xml'), '<application', `${permission}\n    <application`);
  }
}

/** The widget library has no option for lock screens. */
function offerWidgetsToLockScreens(source) {
  const folder = join(source, 'main/res/xml');
  for (const name of readdirSync(folder).filter((file) => file.startsWith('widgetprovider_'))) {
    rewrite(join(folder, name), '"home_screen"', '"home_screen|keyguard"');
  }
}

module.exports = (config) =>
  withFinalizedMod(withGreyTheme(withProperties(config)), [
    'android',
    (mod) => {
      const source = join(mod.modRequest.platformProjectRoot, 'app/src');
      allowInternetWhileDeveloping(source);
      offerWidgetsToLockScreens(source);
      return mod;
    },
  ]);

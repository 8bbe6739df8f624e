/** Generates both native projects in a temporary folder, and reads what a release would ask for. */
import plist from '@expo/plist';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const root = mkdtempSync(join(tmpdir(), 'daily-word-'));
const read = (file) => readFileSync(resolve(root, file), 'utf8');
const found = (text, pattern) => [...new Set([...text.matchAll(pattern)].map(([, name]) => name))].sort();
const linked = (command) => JSON.parse(execSync(`npx expo-modules-autolinking ${command} --json`).toString());

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'targets']) {
    cpSync(path, join(root, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  execSync('npx expo prebuild --no-install', { cwd: root, stdio: 'pipe', env: { ...process.env, CI: '1' } });
});

afterAll(() => rmSync(root, { recursive: true }));

describe('iOS', () => {
  const readPlist = (file) => ({ ...(plist.default ?? plist).parse(read(`ios/${file}`)) });

  it('has the app and the widget extension, for the same iOS version', () => {
    const project = read('ios/DailyWord.xcodeproj/project.pbxproj');
    expect(found(project, /productType = "com.apple.product-type.(.*)"/g)).toEqual([
      'app-extension',
      'application',
    ]);
    expect(found(project, /PRODUCT_BUNDLE_IDENTIFIER = (.*);/g)).toEqual([
      'app.dailyword',
      'app.dailyword.widget',
    ]);
    expect(found(project, /IPHONEOS_DEPLOYMENT_TARGET = (.*);/g)).toEqual(['16.4']);
  });

  it.each(['DailyWord/DailyWord', '.targets/DailyWordWidget/generated'])(
    '%s has only the App Group',
    (target) => {
      expect(readPlist(`${target}.entitlements`)).toEqual({
        'com.apple.security.application-groups': ['group.app.dailyword'],
      });
    },
  );

  it('asks for the microphone alone, allows live activities and runs nothing in the background', () => {
    const info = readPlist('DailyWord/Info.plist');
    expect(Object.keys(info).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([
      'NSMicrophoneUsageDescription',
    ]);
    expect(info.NSSupportsLiveActivities).toBe(true);
    expect(info.UIAppFonts).toContain('NotoSansHK-Medium.ttf');
  });
});

describe('Android', () => {
  const manifest = (variant = 'main') => read(`android/app/src/${variant}/AndroidManifest.xml`);

  // Gradle also merges manifests from Maven libraries, which are not here; docs/phones.md has that check.
  it('a release, with the linked packages merged in, has exactly these permissions', () => {
    const folders = [
      ...linked('resolve -p android').modules.flatMap(({ projects }) => projects.map((one) => one.sourceDir)),
      ...Object.values(linked('react-native-config -p android').dependencies).map(
        (one) => one.platforms.android.sourceDir,
      ),
    ];
    const files = folders.map((folder) => join(folder, 'src/main/AndroidManifest.xml')).filter(existsSync);
    const asked = found(manifest() + files.map(read).join(), /<uses-permission\s+android:name="([^"]*)"/g);
    const removed = found(manifest(), /android:name="([^"]*)" tools:node="remove"/g);
    expect(asked.filter((name) => !removed.includes(name))).toEqual([
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  it('a development build can still reach Metro', () => {
    expect(manifest('debug')).toContain('"android.permission.INTERNET" tools:node="replace"');
  });

  it('has both widgets, also for lock screens, and no service but theirs', () => {
    expect(found(manifest(), /<(?:receiver|service) android:name="([^"]*)"/g)).toEqual([
      '.widget.MediumWord',
      '.widget.SmallWord',
      'com.reactnativeandroidwidget.RNWidgetCollectionService',
    ]);
    for (const size of ['small', 'medium']) {
      expect(read(`android/app/src/main/res/xml/widgetprovider_${size}word.xml`)).toContain(
        'home_screen|keyguard',
      );
    }
  });

  it('is not backed up, has room for five years, and has a grey theme', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
    const theme =
      read('android/app/src/main/res/values/styles.xml') + read('android/app/src/main/res/values/colors.xml');
    expect(theme).toContain('colorAccent');
    expect(found(theme, /#(\w{6})/g).filter((colour) => !/(..)\1\1/.test(colour))).toEqual([]);
  });
});

it.each(['apple', 'android'])('the local module is linked for %s', (platform) => {
  expect(JSON.stringify(linked(`resolve -p ${platform}`))).toContain('WordPresenceModule');
});

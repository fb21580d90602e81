import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';

import {
  createPrebuiltProject,
  runGradleReleaseCheck,
  runXcodeReleaseCheck,
  writeBuildSettings,
} from './prebuiltProject';
import { findAll, listFiles, PROJECT_ROOT, readText, runCommand } from './project';

const PINS = [Buffer.alloc(32, 1).toString('base64'), Buffer.alloc(32, 2).toString('base64')];
const RELEASE_SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: 'https://readback.example.org',
  READBACK_TLS_PINS: PINS.join(','),
  GOOGLE_MAPS_API_KEY: 'maps-key',
};
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const SECURITY_CONFIG_PATH = 'res/xml/network_security_config.xml';

function readCompactXml(directory: string, relativePath: string): string {
  return readText(directory, relativePath).replace(/>\s+</g, '><');
}

/** Gradle merges these into the app's manifest. Those inside Maven artifacts are out of reach. */
function readLibraryManifests(): string[] {
  const packageNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
  return ['modules/readback', ...packageNames.map((name) => `node_modules/${name}`)]
    .map((library) => path.join(PROJECT_ROOT, library, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => readText(file));
}

describe('a project prebuilt with release settings', () => {
  let directory: string;
  beforeAll(() => {
    directory = createPrebuiltProject(RELEASE_SETTINGS);
  });
  beforeEach(() => writeBuildSettings(directory, RELEASE_SETTINGS));
  afterAll(() => rmSync(directory, { recursive: true }));

  it('asks for exactly the Android permissions that the app uses', () => {
    const manifest = readText(directory, MANIFEST_PATH);
    const removedPermissions = findAll(manifest, /permission\.(\w+)" tools:node="remove"/g);
    const mergedText = [manifest, ...readLibraryManifests()].join('');

    const permissions = findAll(mergedText, /<uses-permission[^>]*?permission\.(\w+)"/g).filter(
      (permission) => !removedPermissions.includes(permission),
    );

    expect(permissions).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('turns off Android backup and device transfer', () => {
    const manifest = readText(directory, MANIFEST_PATH);
    const rules = readCompactXml(
      directory,
      'android/app/src/main/res/xml/data_extraction_rules.xml',
    );

    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(rules).toContain('<device-transfer><exclude domain="root"');
  });

  it('pins the server and forbids cleartext on Android', () => {
    const config = readText(directory, 'android/app/src/main', SECURITY_CONFIG_PATH);

    expect(readText(directory, MANIFEST_PATH)).toContain('"@xml/network_security_config"');
    expect(config).toContain('cleartextTrafficPermitted="false"');
    expect(findAll(config, /<domain [^>]*>(.*)</g)).toEqual(['readback.example.org']);
    expect(findAll(config, /<pin digest="SHA-256">(.*)</g)).toEqual(PINS);
  });

  it('pins the server and forbids cleartext on iOS', () => {
    const plist = readCompactXml(directory, 'ios/Readback/Info.plist');

    expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(plist).toContain('<key>NSAllowsLocalNetworking</key><false/>');
    expect(plist).toContain('<key>readback.example.org</key><dict><key>NSPinnedLeafIdentities');
    expect(findAll(plist, /SPKI-SHA256-BASE64<\/key><string>(.*?)</g)).toEqual(PINS);
  });

  it('passes the Google Maps key to Android', () => {
    expect(readText(directory, MANIFEST_PATH)).toContain('geo.API_KEY" android:value="maps-key"');
  });

  it('generates the drawable that the notifications look up by name', () => {
    const source = readText(listFiles('modules', 'NotificationChannels.kt')[0] ?? '');
    const [drawableName] = findAll(source, /getIdentifier\("(\w+)"/g);

    expect(listFiles(path.join(directory, 'android/app'), `${drawableName}.png`)).not.toEqual([]);
  });

  it('builds SQLite with SQLCipher', () => {
    expect(readText(directory, 'android/gradle.properties')).toContain('useSQLCipher=true');
    expect(readText(directory, 'ios/Podfile.properties.json')).toContain('useSQLCipher": "true"');
  });

  it('declares location as the only iOS background mode', () => {
    expect(readCompactXml(directory, 'ios/Readback/Info.plist')).toContain(
      '<key>UIBackgroundModes</key><array><string>location</string></array>',
    );
  });

  it('describes exactly the iOS permissions that the app uses', () => {
    const plist = readText(directory, 'ios/Readback/Info.plist');

    expect(findAll(plist, /<key>NS(\w+)UsageDescription/g)).toEqual([
      'Camera',
      // expo-dev-client finds Metro with it, and removes it from a release build.
      'LocalNetwork',
      'LocationAlwaysAndWhenInUse',
      'LocationWhenInUse',
      'Microphone',
      'PhotoLibrary',
    ]);
  });

  it('has time-sensitive notifications as the only entitlement', () => {
    const entitlements = readText(directory, 'ios/Readback/Readback.entitlements');

    expect(findAll(entitlements, /<key>(.*)</g)).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  it('embeds the watchOS app as a companion of the phone app', () => {
    const project = readText(directory, 'ios/Readback.xcodeproj/project.pbxproj');

    expect(project).toContain('Embed Watch Content');
    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.readback\.watchkitapp"?;/);
    expect(project).toMatch(/WKCompanionAppBundleIdentifier = "?app\.readback"?;/);
    expect(existsSync(path.join(directory, 'watch/watchos/Fonts/Poppins-Bold.ttf'))).toBe(true);
  });

  it('includes the Wear OS app with its fonts and icons', () => {
    const resources = listFiles(path.join(directory, 'android/wear-resources'), '');

    expect(readText(directory, 'android/settings.gradle')).toContain("include ':wear'");
    expect(resources.map((file) => path.parse(file).name)).toEqual(
      expect.arrayContaining(['poppins_regular', 'poppins_bold', 'ic_launcher', 'ic_notification']),
    );
  });

  it.each([
    ['android', ['app.readback.modules.ConnectionModule', 'app.readback.modules.WatchLinkModule']],
    ['apple', ['ReadbackModules', 'ReadbackAppDelegateSubscriber', 'ReadbackSocketPinning']],
  ])('links the local modules on %s', (platform, expectedNames) => {
    const command = [process.execPath, require.resolve('expo/bin/autolinking'), 'resolve'];

    const { stdout } = runCommand([...command, '--platform', platform, '--json'], directory);

    expect(expectedNames.filter((name) => !stdout.includes(`"${name}"`))).toEqual([]);
  });

  it('passes the release checks of Gradle and Xcode', () => {
    expect(runGradleReleaseCheck(directory)).toMatchObject({ status: 0, stderr: '' });
    expect(runXcodeReleaseCheck(directory, 'Release')).toMatchObject({ status: 0, stderr: '' });
  });

  it('refuses a release build whose bundle would call a host that is not pinned', () => {
    const EXPO_PUBLIC_SERVER_URL = 'https://other.example.org';
    writeBuildSettings(directory, { ...RELEASE_SETTINGS, EXPO_PUBLIC_SERVER_URL });

    const refusal = { status: 1, stderr: expect.stringContaining('does not pin other.example') };
    expect(runGradleReleaseCheck(directory)).toMatchObject(refusal);
    expect(runXcodeReleaseCheck(directory, 'Release')).toMatchObject(refusal);
  });
});

describe('a project prebuilt for development', () => {
  let directory: string;
  beforeAll(() => {
    directory = createPrebuiltProject({});
  });
  beforeEach(() => writeBuildSettings(directory, {}));
  afterAll(() => rmSync(directory, { recursive: true }));

  it('permits cleartext only in an Android debug build', () => {
    expect(readText(directory, 'android/app/src/debug', SECURITY_CONFIG_PATH)).toContain('"true"');
    expect(readText(directory, 'android/app/src/main', SECURITY_CONFIG_PATH)).toContain('"false"');
  });

  it('runs the release check before every Gradle release build', () => {
    expect(readText(directory, 'android/app/build.gradle')).toContain(
      "it.name == 'preReleaseBuild' }.configureEach { dependsOn verifyReleaseSettings }",
    );
  });

  it('allows an Xcode debug build', () => {
    expect(runXcodeReleaseCheck(directory, 'Debug')).toMatchObject({ status: 0 });
  });

  it('refuses a release build without settings', () => {
    const refusal = { status: 1, stderr: expect.stringContaining('must be an https URL') };

    expect(runGradleReleaseCheck(directory)).toMatchObject(refusal);
    expect(runXcodeReleaseCheck(directory, 'Release')).toMatchObject(refusal);
  });

  it('refuses a release build when the settings were added after prebuild', () => {
    writeBuildSettings(directory, RELEASE_SETTINGS);

    const refusal = { status: 1, stderr: expect.stringContaining('expo prebuild --clean') };
    expect(runGradleReleaseCheck(directory)).toMatchObject(refusal);
    expect(runXcodeReleaseCheck(directory, 'Release')).toMatchObject(refusal);
  });
});

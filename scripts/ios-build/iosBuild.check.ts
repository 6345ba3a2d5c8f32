import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';

import { readXcodeTarget, TARGETS_DIRECTORY } from './readXcodeTarget';
import {
  exportBytecode,
  exportSourcePaths,
  generateIosDirectory,
  PROJECT_ROOT,
  resolveAutolinking,
} from './runExpoCommands';

const MAX_BYTECODE_BYTE_COUNT = 5_250_000;

const EXTENSION_POINTS = {
  ActivityMonitor: 'com.apple.deviceactivity.monitor-extension',
  ShieldAction: 'com.apple.ManagedSettings.shield-action-service',
  ShieldConfiguration: 'com.apple.ManagedSettingsUI.shield-configuration-service',
};

const workDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'ajar-ios-build-')));
process.on('exit', () => rmSync(workDirectory, { recursive: true }));

function readProjectFile(relativePath: string): Buffer {
  return readFileSync(path.join(PROJECT_ROOT, relativePath));
}

function assertIncludesAll(actualItems: string[], expectedItems: string[]): void {
  const missingItems = expectedItems.filter((item) => !actualItems.includes(item));
  assert.deepEqual(missingItems, []);
}

void describe('the generated Xcode project', () => {
  const iosDirectory = generateIosDirectory(path.join(workDirectory, 'prebuild'));
  const app = readXcodeTarget(iosDirectory, 'Ajar');
  const bundleIdentifier = String(app.buildSettings.PRODUCT_BUNDLE_IDENTIFIER);
  const appGroupIdentifier = `group.${bundleIdentifier}`;
  const extensions = Object.entries(EXTENSION_POINTS).map(([directoryName, extensionPoint]) => ({
    ...readXcodeTarget(iosDirectory, `Ajar${directoryName}`),
    className: `${directoryName}Extension`,
    extensionPoint,
  }));

  void test('embeds exactly the three extensions', () => {
    const expectedNames = extensions.map(({ name }) => `${name}.appex`);
    assert.deepEqual([...app.embeddedProductNames].sort(), expectedNames);
  });

  for (const { name, entitlements, buildSettings, fileNames } of [app, ...extensions]) {
    void test(`${name} has Family Controls and the App Group`, () => {
      assert.equal(entitlements['com.apple.developer.family-controls'], true);
      assert.deepEqual(entitlements['com.apple.security.application-groups'], [appGroupIdentifier]);
    });

    void test(`${name} has no push entitlement`, () => {
      assert.equal(entitlements['aps-environment'], undefined);
    });

    void test(`${name} targets iPhones from iOS 16.4`, () => {
      assert.equal(String(buildSettings.TARGETED_DEVICE_FAMILY), '1');
      assert.equal(String(buildSettings.IPHONEOS_DEPLOYMENT_TARGET), '16.4');
    });

    void test(`${name} has a privacy manifest`, () => {
      assertIncludesAll(fileNames, ['PrivacyInfo.xcprivacy']);
    });
  }

  for (const extension of extensions) {
    void test(`${extension.name} declares its extension point and class`, () => {
      assert.deepEqual(extension.infoPlist.NSExtension, {
        NSExtensionPointIdentifier: extension.extensionPoint,
        NSExtensionPrincipalClass: `$(PRODUCT_MODULE_NAME).${extension.className}`,
      });
      assertIncludesAll(extension.fileNames, [`${extension.className}.swift`]);
    });

    void test(`${extension.name} extends the app's bundle identifier`, () => {
      const identifier = String(extension.buildSettings.PRODUCT_BUNDLE_IDENTIFIER);
      assert.equal(identifier.replace(/\.[^.]+$/, ''), bundleIdentifier);
    });

    void test(`${extension.name} has the app's version and build number`, () => {
      const { MARKETING_VERSION, CURRENT_PROJECT_VERSION } = extension.buildSettings;
      assert.equal(String(MARKETING_VERSION), app.infoPlist.CFBundleShortVersionString);
      assert.equal(String(CURRENT_PROJECT_VERSION), app.infoPlist.CFBundleVersion);
    });

    void test(`${extension.name} compiles the shared Swift files`, () => {
      const sharedFileNames = readdirSync(path.join(PROJECT_ROOT, TARGETS_DIRECTORY, '_shared'));
      assertIncludesAll(extension.fileNames, sharedFileNames);
    });
  }

  void test('passes one App Group identifier to Swift in every target', () => {
    assert.equal(app.infoPlist.AppGroupIdentifier, appGroupIdentifier);
    for (const { infoPlist, buildSettings } of extensions) {
      assert.equal(infoPlist.AppGroupIdentifier, '$(APP_GROUP_IDENTIFIER)');
      assert.equal(buildSettings.APP_GROUP_IDENTIFIER, appGroupIdentifier);
    }
  });

  void test('adopts the scene life cycle', () => {
    assert.ok(app.infoPlist.UIApplicationSceneManifest);
  });

  void test('embeds the three Archivo fonts', () => {
    const fontNames = ['Archivo_500Medium.ttf', 'Archivo_700Bold.ttf', 'Archivo_900Black.ttf'];
    assert.deepEqual(app.infoPlist.UIAppFonts, fontNames);
    assertIncludesAll(app.fileNames, fontNames);
  });

  void test('has the storyboard that the privacy cover loads', () => {
    assertIncludesAll(app.fileNames, ['SplashScreen.storyboard']);
  });

  void test('declares the quick actions', () => {
    const items = app.infoPlist.UIApplicationShortcutItems as Record<string, string>[];
    const actionIds = items.map((item) => item.UIApplicationShortcutItemType);
    assert.deepEqual(actionIds, ['stuck', 'urge', 'breathe']);
  });

  void test('has audio as its only background mode', () => {
    assert.deepEqual(app.infoPlist.UIBackgroundModes, ['audio']);
  });

  void test('describes Face ID, and no microphone or local network use', () => {
    const usageKeys = Object.keys(app.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys, ['NSFaceIDUsageDescription']);
  });
});

void describe('the native modules', () => {
  const { modules, configuration } = resolveAutolinking();

  void test('include both local modules', () => {
    const classNames = modules.flatMap((linkedPackage) => [
      ...linkedPackage.modules.map((linkedModule) => linkedModule.class),
      ...linkedPackage.appDelegateSubscribers,
    ]);
    assertIncludesAll(classNames, ['ScreenTimeModule', 'PrivacyCoverSubscriber']);
  });

  void test('build expo-audio from its patched source', () => {
    const source = readProjectFile('node_modules/expo-audio/ios/MediaController.swift');
    assert.ok(source.includes('preferredIntervals = [15.0]'));
    assertIncludesAll(configuration.buildFromSource, ['expo-audio']);
  });

  void test('keep the quick action of a cold start', () => {
    const source = readProjectFile('node_modules/expo-quick-actions/ios/AppDelegate.swift');
    assert.ok(source.includes('initialAction = shortcutItem'));
  });

  void test('check the shared_ptr of Unistyles without a Bool conversion', () => {
    const source = readProjectFile(
      'node_modules/react-native-unistyles/nitrogen/generated/ios/swift/HybridNativePlatformSpec_cxx.swift',
    );
    assert.ok(source.includes('cachedCxxPart.use_count() > 0'));
  });

  void test('lock the native props that Unistyles writes at a theme change', () => {
    const source = readProjectFile(
      'node_modules/react-native-unistyles/cxx/shadowTree/ShadowTreeManager.cpp',
    );
    assert.ok(source.includes('family->nativePropsMutex'));
  });

  // With explicit modules and Xcode 27, Nitro before 0.37.2 crashes at launch on iOS 16 and 17.
  void test('build without explicit Swift modules', () => {
    const source = readProjectFile('node_modules/react-native/scripts/react_native_pods.rb');
    assert.ok(source.includes('build_setting: "SWIFT_ENABLE_EXPLICIT_MODULES", value: "NO"'));
  });
});

void describe('the iOS export', () => {
  const { byteCount, assetHashes } = exportBytecode(path.join(workDirectory, 'bytecode'));

  void test('has at most 5.25 MB of bytecode', (context) => {
    context.diagnostic(`The bytecode is ${byteCount} bytes`);
    assert.ok(byteCount <= MAX_BYTECODE_BYTE_COUNT);
  });

  void test('contains the three recordings', () => {
    const recordingHashes = readdirSync(path.join(PROJECT_ROOT, 'assets/recordings'))
      .filter((fileName) => fileName.endsWith('.m4a'))
      .map((fileName) => readProjectFile(`assets/recordings/${fileName}`))
      .map((content) => createHash('md5').update(content).digest('hex'));
    assert.equal(recordingHashes.length, 3);
    assertIncludesAll(assetHashes, recordingHashes);
  });

  void test('contains no file from dev/ or test/', () => {
    const sourcePaths = exportSourcePaths(path.join(workDirectory, 'source-map'));
    const forbiddenPaths = sourcePaths.filter((sourcePath) => /^\/(dev|test)\//.test(sourcePath));
    assertIncludesAll(sourcePaths, ['/src/App.tsx']);
    assert.deepEqual(forbiddenPaths, []);
  });
});

// Generates ios/ and android/ in a temporary copy, and checks their settings. The template comes
// with the expo package, so this needs no network and no native SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { RELEASE_ENVIRONMENT, reportResult } from './releaseChecks.mjs';

const PROJECT_PATHS = ['app.config.js', 'app.json', 'assets', 'index.js', 'package.json'];
const BUILD_NUMBER = '42';
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function buildPlistPattern(key, valuePattern) {
  return new RegExp(`<key>${key}</key>\\s*${valuePattern}`);
}

const EXPECTED_PATTERNS_BY_FILE = {
  'ios/Conferwell/Info.plist': [
    buildPlistPattern('UISceneDelegateClassName', '<string>EXExpoAppSceneDelegate<'),
    buildPlistPattern('CFBundleVersion', `<string>${BUILD_NUMBER}<`),
    buildPlistPattern('CFBundleURLSchemes', '<array>\\s*<string>conferwell<'),
    buildPlistPattern('NSAllowsArbitraryLoads', '<false/>'),
    buildPlistPattern('ITSAppUsesNonExemptEncryption', '<false/>'),
    ...['Camera', 'FaceID', 'Microphone', 'PhotoLibraryAdd'].map((resource) =>
      buildPlistPattern(`NS${resource}UsageDescription`, '<string>[^<]*Conferwell'),
    ),
  ],
  'ios/Conferwell/AppDelegate.swift': [/class AppDelegate: .*ExpoReactNativeFactoryProvider/],
  'ios/Conferwell/Conferwell.entitlements': [buildPlistPattern('aps-environment', '<string>')],
  'ios/Conferwell.xcodeproj/project.pbxproj': [/sentry-xcode\.sh/],
  'android/app/build.gradle': [new RegExp(`versionCode ${BUILD_NUMBER}\\b`), /sentry\.gradle/],
  'android/app/src/main/AndroidManifest.xml': [
    /android:allowBackup="false"/,
    /<application (?![^>]*usesCleartextTraffic="true")/,
    /<data android:scheme="conferwell"/,
    /default_notification_channel_id" android:value="default"/,
    ...BLOCKED_PERMISSIONS.map((name) => new RegExp(`\\.${name}"[^>]*tools:node="remove"`)),
  ],
};

function generateNativeProjects(projectDirectory) {
  for (const projectPath of PROJECT_PATHS) {
    cpSync(projectPath, path.join(projectDirectory, projectPath), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );

  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...RELEASE_ENVIRONMENT,
      BUILD_NUMBER,
      GOOGLE_SERVICES_FILE: undefined,
      SENTRY_ORG: 'example',
      SENTRY_PROJECT: 'conferwell',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'inherit',
  });
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'conferwell-prebuild-'));
try {
  generateNativeProjects(projectDirectory);
  for (const [filePath, patterns] of Object.entries(EXPECTED_PATTERNS_BY_FILE)) {
    const content = readFileSync(path.join(projectDirectory, filePath), 'utf8');
    for (const pattern of patterns) {
      reportResult(pattern.test(content), `${path.basename(filePath)} matches ${pattern}`);
    }
  }
} finally {
  rmSync(projectDirectory, { recursive: true });
}

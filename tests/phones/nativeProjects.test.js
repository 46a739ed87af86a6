// Reads the iOS and Android projects that Expo generates. Nothing here compiles them.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { binOf } from '../../scripts/lib/commands.js';
import { APP_FOLDER, ROOT } from '../../scripts/lib/paths.js';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let project;
const read = (file) => readFileSync(join(project, file), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, captured]) => captured);
const keysOf = (plist) => captures(read(plist), /<key>(.*?)<\/key>/g);

const expo = (args, apiUrl) =>
  execFileSync(process.execPath, [binOf('expo'), ...args], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'pipe',
  });

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'native-projects-'));
  for (const name of ['app.config.js', 'package.json', 'assets', 'plugins'])
    cpSync(join(APP_FOLDER, name), join(project, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], 'https://planner.example.com');
});

afterAll(() => rmSync(project, { recursive: true }));

describe('iOS', () => {
  test('uses the scene life cycle, without which iOS 27 stops the app at launch', () => {
    expect(read('ios/SelfCare/Info.plist')).toMatch(
      /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>[^<]*\.SceneDelegate</s,
    );
    expect(read('ios/SelfCare/SceneDelegate.swift')).toMatch('SceneDelegate: ExpoAppSceneDelegate');
    expect(read('ios/SelfCare.xcodeproj/project.pbxproj')).toMatch(
      'SceneDelegate.swift in Sources',
    );
  });

  test("excludes expo-sqlite's folder from backups at each launch", () => {
    const [folder] = captures(
      read('node_modules/expo-sqlite/ios/SQLiteModule.swift'),
      /documentDirectory\?\.appendingPathComponent\(("\w+")\)/g,
    );
    const [launch] = captures(
      read('ios/SelfCare/AppDelegate.swift'),
      /didFinishLaunchingWithOptions launchOptions(.*?)\breturn\b/gs,
    );
    expect(launch).toMatch(`databases = URL.documentsDirectory.appendingPathComponent(${folder}`);
    expect(launch).toMatch(/isExcludedFromBackup = true\s+try databases\.setResourceValues/);
  });

  test('asks for no private data, and for background work only to renew reminders', () => {
    const plist = 'ios/SelfCare/Info.plist';
    expect(keysOf(plist).filter((key) => /UsageDescription|FileSharing/.test(key))).toEqual([]);
    const [, modes] = read(plist).match(/UIBackgroundModes<\/key>(.*?)<\/array>/s);
    expect(modes.match(/(?<=<string>)\w+/g).sort()).toEqual(['fetch', 'processing']);
  });

  test("is entitled only to open the server's links", () => {
    const entitlements = 'ios/SelfCare/SelfCare.entitlements';
    expect(keysOf(entitlements)).toEqual(['com.apple.developer.associated-domains']);
    expect(read(entitlements)).toMatch('applinks:planner.example.com');
  });

  test('needs no entitlement without an https server, so a free Apple account can sign it', () => {
    const { ios } = JSON.parse(expo(['config', '--type', 'introspect', '--json']));
    expect(ios.entitlements).toEqual({});
  });
});

describe('Android', () => {
  test('asks for the network, exact alarms and vibration, and removes what it does not use', () => {
    const permissions = (ending) =>
      captures(read(MANIFEST), new RegExp(`"android\\.permission\\.(\\w+)"${ending}/>`, 'g'));
    expect(permissions('(?! tools:node="remove")[^>]*')).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
    expect(permissions(' tools:node="remove"')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('switches backups off', () => {
    expect(read(MANIFEST)).toMatch('android:allowBackup="false"');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all its data from a %s', (kind) => {
    const [name] = captures(read(MANIFEST), /android:dataExtractionRules="@(.*?)"/g);
    const rules = read(`android/app/src/main/res/${name}.xml`);
    const [section] = captures(rules, new RegExp(`<${kind}>(.*)</${kind}>`, 'gs'));
    expect(section).not.toMatch('<include');
    expect(captures(section, /<exclude domain="(\w+)" path="\."/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  test("opens the server's share links", () => {
    expect(read(MANIFEST)).toMatch('android:host="planner.example.com" android:pathPrefix="/s/"');
  });
});

// Keeps health data out of the phone's backups and transfers. A new phone gets it by signing in.
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

// iOS takes this flag only from running code, and no Expo library sets it. Documents/SQLite is
// expo-sqlite's folder, and the flag covers all that is put in it later.
const EXCLUDE_DATABASES = `    do {
      var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try databases.setResourceValues(values)
    } catch {
      NSLog("The database could not be excluded from backups: %@", error.localizedDescription)
    }`;

const withoutIosBackup = (config) =>
  withAppDelegate(config, (mod) => {
    // This throws if Expo's template no longer has the anchor.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASES,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      tag: 'without-backups',
      comment: '//',
    }).contents;
    return mod;
  });

// From Android 12, allowBackup="false" no longer stops a transfer from one phone to another.
const RULES_NAME = 'data_extraction_rules';
const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

const withAndroidRules = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);

const withoutAndroidBackup = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:allowBackup': 'false',
      'android:dataExtractionRules': `@xml/${RULES_NAME}`,
    });
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withoutIosBackup, withAndroidRules, withoutAndroidBackup]);

import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import easConfig from '../../eas.json';

/** The native project files that Expo would generate. */
function nativeFiles(env) {
  const command = 'npm run --silent expo -- config --type introspect --json';
  const output = execSync(command, { env: { ...process.env, APP_VARIANT: '', ...env }, encoding: 'utf8' });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist, entitlements: ios.entitlements };
}

const permissionsIn = (manifest, { removed }) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name']);

describe('a release build', () => {
  const { manifest, infoPlist, entitlements } = nativeFiles({});

  test('asks Android for no permission, and strikes out those that its modules ask for', () => {
    const declared = readdirSync('node_modules')
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
      .map(([, name]) => name);
    expect(declared).toContain('android.permission.INTERNET');
    expect(permissionsIn(manifest, { removed: true })).toEqual(expect.arrayContaining(declared));
    expect(permissionsIn(manifest, { removed: false })).toEqual([]);
  });

  test("stays out of Android's cloud backup", () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('asks iOS for nothing, and does not show its folder in Files', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Shift Pay Audit');
    expect(Object.keys(infoPlist).filter((key) => /UsageDescription|BackgroundModes|FileSharing/.test(key))).toEqual(
      [],
    );
    expect(entitlements).toEqual({});
  });

  test('is what every build profile but development makes', () => {
    const { development, ...releases } = easConfig.build;
    expect(Object.values(releases).filter((profile) => 'env' in profile || 'extends' in profile)).toEqual([]);
  });
});

test('a development build may reach Metro, and asks for nothing else', () => {
  const { manifest } = nativeFiles(easConfig.build.development.env);
  expect(permissionsIn(manifest, { removed: false })).toEqual(['android.permission.INTERNET']);
});

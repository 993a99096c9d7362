import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import palette from '@/components/ui/palette.json';
import { LANGUAGES } from '@/domain/languages';
import { getGeneratedDirectory } from '@/services/account';

const EXPO_CLI = require.resolve('expo/bin/cli');

describe('the native configuration', () => {
  const output = execFileSync(process.execPath, [EXPO_CLI, 'config', '--type', 'introspect', '--json']);
  const { locales, _internal } = JSON.parse(output.toString());
  const { android } = _internal.modResults;
  const { manifest } = android.manifest;
  const { infoPlist } = _internal.modResults.ios;

  test('Android asks only for the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(permissions.map(({ $ }) => $['android:name']).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.READ_CONTACTS',
      'android.permission.VIBRATE',
    ]);
  });

  test("Android's theme takes its accent from the palette in both appearances", () => {
    const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
    expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
    expect(android.colors.resources.color).toContainEqual({ $: { name: 'colorAccent' }, _: palette.light.primary });
    expect(android.colorsNight.resources.color).toContainEqual({ $: { name: 'colorAccent' }, _: palette.dark.primary });
  });

  test('a phone in a right-to-left language does not mirror the layout', () => {
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  test('iOS lists every language', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test.each(LANGUAGES)('every iOS permission prompt is written in %s', (language) => {
    const promptKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(Object.keys(locales[language].ios).sort()).toEqual(promptKeys.sort());
  });

  test.each([
    ['android:fullBackupContent', 1],
    ['android:dataExtractionRules', 2],
  ])(
    '%s backs up files and databases, and not generated files or the shared preferences that hold the token',
    (attribute, ruleSetCount) => {
      const resourceName = manifest.application[0].$[attribute].replace('@xml/', '');
      const rules = readFileSync(`plugins/androidBackupRules/${resourceName}.xml`, 'utf8');
      const includedDomains = [...rules.matchAll(/<include domain="(\w+)" path="\."/g)].map(([, domain]) => domain);
      expect(includedDomains).toEqual(Array(ruleSetCount).fill(['file', 'database']).flat());
      const excludedPaths = [...rules.matchAll(/<exclude domain="file" path="(\w+)"/g)].map(([, path]) => path);
      expect(excludedPaths).toEqual(Array(ruleSetCount).fill(dirname(getGeneratedDirectory('account-1'))));
    },
  );
});

test.each(['', 'http://api.siteslip.example', 'https://'])('a production build refuses the API address "%s"', (url) => {
  const { status, stderr } = spawnSync(process.execPath, ['metro.config.js'], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: url },
  });
  expect(status).toBe(1);
  expect(stderr.toString()).toContain(`https:// address, but is "${url}"`);
});

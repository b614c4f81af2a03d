import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { getBundleOptions } from '../../functions/bundle';
import { parseReleaseSettings } from '../../src/config/releaseSettings';

describe('release settings', () => {
  test('names a setting that is blank, absent or malformed, and no other', () => {
    const result = parseReleaseSettings({
      FIREBASE_API_KEY: ' ',
      FIREBASE_PROJECT_ID: 'gavelday',
      GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
      GOOGLE_IOS_URL_SCHEME: '1-ios.apps.googleusercontent.com',
      APPLE_SERVICES_ID: 'com.gavelday.signin',
    });

    expect(result.invalidNames).toEqual([
      'FIREBASE_API_KEY',
      'FIREBASE_APP_ID',
      'GOOGLE_IOS_URL_SCHEME',
    ]);
  });

  test('.env.example lists every setting', () => {
    const listedNames = readFileSync('.env.example', 'utf8').match(/^\w+(?==)/gm);

    expect(listedNames).toEqual(expect.arrayContaining(parseReleaseSettings({}).invalidNames));
  });
});

test.each(['fonts', 'sounds'])('the Xcode project bundles every file of src/assets/%s', kind => {
  const project = readFileSync('ios/Gavelday.xcodeproj/project.pbxproj', 'utf8');

  const fileNames = readdirSync(`src/assets/${kind}`);

  expect(fileNames.filter(name => !project.includes(` ${name} in Resources`))).toEqual([]);
});

describe('deployed functions', () => {
  const options = getBundleOptions(
    path.resolve('functions/src/index.ts'),
    path.resolve('build/deployedFunctions'),
  );
  let inputPaths;

  beforeAll(async () => {
    const { metafile } = await build({ ...options, metafile: true });
    inputPaths = Object.keys(metafile.inputs);
  });

  test('contain nothing from dev/', () => {
    expect(inputPaths.filter(inputPath => inputPath.startsWith('dev/'))).toEqual([]);
  });

  test("load neither store's library at a cold start", () => {
    const loadedPaths = execFileSync(
      process.execPath,
      ['--require', options.outfile, '--print', 'Object.keys(require.cache).join()'],
      { encoding: 'utf8', env: { METADATA_SERVER_DETECTION: 'none' } },
    );

    expect(loadedPaths).toContain('firebase-admin');
    expect(loadedPaths).not.toMatch(/app-store-server-library|androidpublisher/);
  });
});

import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, relative} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {promisify} from 'node:util';
import {DEBUG_ENTRY_MODULE, findMatches, readText} from './projectFiles';

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
const NON_RELEASE_MODULE_PATTERN = /^(__tests__|dev|functions|scripts)\//;

// The environment takes precedence over .env, so the result does not depend on that file.
const SETTINGS = Object.fromEntries(
  findMatches('.env.example', /^(\w+)=/gm).map(name => [
    name,
    `check-native-${name}`,
  ]),
);

const runCommand = promisify(execFile);
const outputDirectory = mkdtempSync(join(tmpdir(), 'magamkok-bundles-'));

interface Bundle {
  filePath: string;
  modulePaths: string[];
}

async function buildBundle(
  platform: string,
  buildType: 'debug' | 'release',
): Promise<Bundle> {
  const isDebug = buildType === 'debug';
  const filePath = join(outputDirectory, `${platform}-${buildType}.js`);
  await runCommand(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${isDebug ? `${DEBUG_ENTRY_MODULE}.ts` : 'index.js'}`,
      `--dev=${isDebug}`,
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${filePath}`,
      `--sourcemap-output=${filePath}.map`,
    ],
    {env: {...process.env, ...SETTINGS}},
  );
  const sources: string[] = JSON.parse(readText(`${filePath}.map`)).sources;
  return {filePath, modulePaths: sources.map(path => relative('.', path))};
}

describe('Metro bundles', () => {
  after(() => rmSync(outputDirectory, {recursive: true}));

  for (const platform of ['android', 'ios']) {
    describe(`${platform} release`, () => {
      let bundle: Bundle;

      before(async () => {
        bundle = await buildBundle(platform, 'release');
      });

      test('contains the app and no dev, test or server module', () => {
        assert.ok(bundle.modulePaths.includes('App.tsx'));
        assert.deepEqual(
          bundle.modulePaths.filter(path =>
            NON_RELEASE_MODULE_PATTERN.test(path),
          ),
          [],
        );
      });

      test('contains every setting of .env.example', () => {
        const code = readText(bundle.filePath);
        assert.deepEqual(
          Object.values(SETTINGS).filter(value => !code.includes(value)),
          [],
        );
      });

      test('uses the React Native build of Firebase Auth', () => {
        assert.ok(
          bundle.modulePaths.some(path =>
            path.includes('@firebase/auth/dist/rn/'),
          ),
        );
      });

      // With two copies, Auth registers itself in one and the app looks it up in the other.
      test('contains one copy of the Firebase app registry', () => {
        const copies = bundle.modulePaths.filter(path =>
          path.includes('@firebase/app/dist/'),
        );
        assert.equal(copies.length, 1, copies.join(', '));
      });

      test('compiles to Hermes bytecode', async () => {
        const bytecodePath = `${bundle.filePath}.hbc`;
        await runCommand(HERMESC, [
          '-O',
          '-w',
          '-emit-binary',
          `-out=${bytecodePath}`,
          bundle.filePath,
        ]);
        assert.ok(statSync(bytecodePath).size > 0);
      });
    });

    test(`${platform} debug contains the app and the emulator client`, async () => {
      const {modulePaths} = await buildBundle(platform, 'debug');
      assert.ok(modulePaths.includes('App.tsx'));
      assert.ok(modulePaths.includes('dev/emulatorClient.ts'));
    });
  }
});

import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { runScript, UsageError } from '../runScript';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const MAX_BYTECODE_MB = 9;

const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runProgram(programPath: string, programArguments: string[]): void {
  execFileSync(programPath, programArguments, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Compiles the release entry as the native build does. Returns the bytecode's size in MB. */
function buildBytecode(platform: string): number {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runProgram('node_modules/.bin/react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  runProgram(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size / 1_000_000;
}

runScript(async () => {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  // One after the other: loading NativeWind's Metro configuration empties a cache that both use.
  for (const platform of ['ios', 'android']) {
    const sizeMb = buildBytecode(platform);
    console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode`);
    if (sizeMb >= MAX_BYTECODE_MB) {
      throw new UsageError(`platform=${platform} exceeds MAX_BYTECODE_MB=${MAX_BYTECODE_MB}`);
    }
  }
});

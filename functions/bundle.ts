import fs from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { build, type BuildOptions, type Plugin } from 'esbuild';
import manifest from './package.json';

const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Writes the big screen's files, and resolves to the paths of their sources. */
async function buildCastPage(outputDirectory: string): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [
      'cast/index.html',
      'cast/main.tsx',
      'cast/styles/page.css',
      'src/assets/sounds/*.wav',
    ],
    outdir: outputDirectory,
    entryNames: '[name]',
    loader: { '.html': 'copy', '.wav': 'copy', '.ttf': 'file' },
    bundle: true,
    minify: true,
    // The browsers of televisions are several years old.
    target: ['chrome87', 'firefox90', 'safari15'],
    metafile: true,
    logLevel: 'warning',
  });
  const scriptPath = path.join(outputDirectory, 'main.js');
  await fs.writeFile(`${scriptPath}.gz`, gzipSync(await fs.readFile(scriptPath)));
  return Object.keys(metafile.inputs).map(input => path.resolve(PROJECT_ROOT, input));
}

/** Builds the page beside the bundle and not into it, so that no function loads it on a cold start. */
function createCastPagePlugin(outputDirectory: string): Plugin {
  return {
    name: 'cast-page',
    setup(bundler) {
      // Only a load callback can name files to watch, so this hooks the module that serves the page.
      bundler.onLoad({ filter: /castPage\.ts$/ }, async () => ({
        watchFiles: await buildCastPage(outputDirectory),
      }));
    },
  };
}

/** Bundles `domain/` and its libraries into one file; `dependencies` of package.json stay external. */
export function getBundleOptions(entryPath: string, outputDirectory: string): BuildOptions {
  const outfile = path.resolve(outputDirectory, manifest.main);
  return {
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    plugins: [createCastPagePlugin(path.join(outfile, '../cast'))],
    logLevel: 'warning',
  };
}

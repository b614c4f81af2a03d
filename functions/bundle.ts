import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import manifest from './package.json';

/** Bundles `domain/` and its libraries into one file; `dependencies` of package.json stay external. */
export function getBundleOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  };
}

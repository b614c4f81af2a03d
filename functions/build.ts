import path from 'node:path';
import { build } from 'esbuild';
import { getBundleOptions } from './bundle';

// esbuild has already printed the error.
build(getBundleOptions(path.join(__dirname, 'src/index.ts'), __dirname)).catch(() => {
  process.exitCode = 1;
});

import type {BuildOptions} from 'esbuild';
import {dependencies} from '../functions/package.json';

/** Inlines the code shared with the app; the server's own dependencies stay external. */
export function getFunctionsBuildOptions(
  entryPoint: string,
  outputDirectory: string,
): BuildOptions {
  return {
    bundle: true,
    entryPoints: [entryPoint],
    external: Object.keys(dependencies),
    logLevel: 'warning',
    outdir: outputDirectory,
    platform: 'node',
    sourcemap: true,
    target: 'node20',
  };
}

import {buildSync} from 'esbuild';
import {getFunctionsBuildOptions} from './functionsBuildOptions';

buildSync(
  getFunctionsBuildOptions('functions/src/index.ts', 'functions/build'),
);

import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {buildLegalPages} from './buildLegalPages';

for (const {path, markdown} of buildLegalPages()) {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, markdown);
  console.log(`Wrote ${path}`);
}

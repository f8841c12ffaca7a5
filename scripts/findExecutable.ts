import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

export function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map(directory => join(directory, name))
    .find(path => existsSync(path));
}

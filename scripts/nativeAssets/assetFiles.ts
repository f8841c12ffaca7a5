import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {DOMParser} from '@xmldom/xmldom';

export const iconSvg = readFileSync('assets/icon.svg', 'utf8');

export function readIconAttribute(
  tagName: string,
  attributeName: string,
): string {
  const value = new DOMParser()
    .parseFromString(iconSvg, 'image/svg+xml')
    .getElementsByTagName(tagName)[0]
    ?.getAttribute(attributeName);
  if (!value) {
    throw new Error(`assets/icon.svg has no <${tagName} ${attributeName}>`);
  }
  return value;
}

export function writeAsset(filePath: string, content: string | Buffer): void {
  mkdirSync(dirname(filePath), {recursive: true});
  writeFileSync(filePath, content);
  console.log(filePath);
}

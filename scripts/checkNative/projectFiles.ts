import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import type {Document} from '@xmldom/xmldom';
import {HOME_URL} from '../../lib/Domain/appLinks';

export const APPLICATION_ID = 'com.magamkok.app';
export const [URL_SCHEME] = HOME_URL.split(':');
export const DEBUG_ENTRY_MODULE = 'dev/phone/index';

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
export const IOS_SOURCE_DIRECTORIES = [
  'ios/Magamkok',
  'ios/Shared',
  'ios/ShareExtension',
  'ios/TodayWidget',
];

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function readXml(filePath: string): Document {
  const parser = new DOMParser({onError: onWarningStopParsing});
  return parser.parseFromString(readText(filePath), 'text/xml');
}

export function listFiles(directories: string[], pattern: RegExp): string[] {
  return directories
    .flatMap(directory =>
      readdirSync(directory, {encoding: 'utf8', recursive: true}).map(path =>
        join(directory, path),
      ),
    )
    .filter(filePath => pattern.test(filePath));
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findMatches(filePath: string, pattern: RegExp): string[] {
  return [...readText(filePath).matchAll(pattern)].map(match => match[1]);
}

export function findMissing<Value>(
  expected: Value[],
  actual: Value[],
): Value[] {
  return expected.filter(value => !actual.includes(value));
}

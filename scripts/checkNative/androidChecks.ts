import assert from 'node:assert/strict';
import {basename, dirname} from 'node:path';
import {describe, test} from 'node:test';
import type {Document, Element} from '@xmldom/xmldom';
import {
  ANDROID_SOURCE_DIRECTORY,
  APPLICATION_ID,
  DEBUG_ENTRY_MODULE,
  findMatches,
  findMissing,
  listFiles,
  readText,
  readXml,
  URL_SCHEME,
} from './projectFiles';

const MANIFEST_FILE = `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/res`;
const KOTLIN_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/java/${APPLICATION_ID.replaceAll('.', '/')}`;
const WIDGET_LIBRARY_DIRECTORY =
  'node_modules/react-native-android-widget/android/src/main';
// AppCompat and react-native-android-widget define these.
const LIBRARY_RESOURCE_PATTERN = /\/abc_|^layout\/rn_widget$/;

const manifest = readXml(MANIFEST_FILE);
const kotlinFiles = listFiles([KOTLIN_DIRECTORY], /\.kt$/);

function getElement(
  tagName: string,
  name: string,
  document: Document = manifest,
): Element {
  const element = [...document.getElementsByTagName(tagName)].find(
    candidate => candidate.getAttribute('android:name') === name,
  );
  assert.ok(element, `The manifest has no <${tagName}> named ${name}`);
  return element;
}

function assertIntentFilter(
  component: Element,
  expectedValues: string[],
): void {
  const hasFilter = [...component.getElementsByTagName('intent-filter')].some(
    filter => {
      const values = [...filter.getElementsByTagName('*')]
        .flatMap(child => [...child.attributes])
        .map(attribute => attribute.value);
      return findMissing(expectedValues, values).length === 0;
    },
  );
  assert.ok(hasFilter, `No <intent-filter> has ${expectedValues.join(', ')}`);
}

/** Returns `type/name` for each resource that the file defines. */
function listDefinedResources(filePath: string): string[] {
  const [resourceType] = basename(dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`${resourceType}/${basename(filePath).split('.')[0]}`];
  }
  return [...readXml(filePath).getElementsByTagName('*')].map(
    element => `${element.tagName}/${element.getAttribute('name')}`,
  );
}

function listReferencedResources(): string[] {
  const xmlReferences = listFiles([ANDROID_SOURCE_DIRECTORY], /\.xml$/).flatMap(
    filePath => findMatches(filePath, /[">]@(\w+\/\w+)/g),
  );
  const kotlinReferences = kotlinFiles
    .flatMap(filePath => findMatches(filePath, /\bR\.(\w+\.\w+)/g))
    .map(reference => reference.replace('.', '/'));
  const [smallIcon] = findMatches(
    'lib/Native/Notifications/reminderTriggers.ts',
    /smallIcon: '(\w+)'/g,
  );
  return [
    ...xmlReferences,
    ...kotlinReferences,
    `drawable/${smallIcon}`,
  ].filter(reference => !LIBRARY_RESOURCE_PATTERN.test(reference));
}

describe('Android project', () => {
  test('every manifest component has a Kotlin file', () => {
    const expectedFiles = findMatches(
      MANIFEST_FILE,
      /android:name="(\.[\w.]+)"/g,
    ).map(name => `${KOTLIN_DIRECTORY}${name.replaceAll('.', '/')}.kt`);
    assert.deepEqual(findMissing(expectedFiles, kotlinFiles), []);
  });

  test('every referenced resource is defined', () => {
    const definedResources = listFiles(
      [RESOURCE_DIRECTORY],
      /\.(png|xml)$/,
    ).flatMap(listDefinedResources);
    assert.deepEqual(
      findMissing(listReferencedResources(), definedResources),
      [],
    );
  });

  test('Korean and English define the same strings', () => {
    assert.deepEqual(
      listDefinedResources(`${RESOURCE_DIRECTORY}/values-ko/strings.xml`),
      listDefinedResources(`${RESOURCE_DIRECTORY}/values/strings.xml`),
    );
  });

  test('MainActivity opens app links', () => {
    assertIntentFilter(getElement('activity', '.MainActivity'), [
      'android.intent.action.VIEW',
      'android.intent.category.BROWSABLE',
      'android.intent.category.DEFAULT',
      URL_SCHEME,
    ]);
  });

  test('ShareActivity receives shared text', () => {
    assertIntentFilter(getElement('activity', '.ShareActivity'), [
      'android.intent.action.SEND',
      'android.intent.category.DEFAULT',
      'text/plain',
    ]);
  });

  test('the widget provider has the name that JavaScript updates', () => {
    const [widgetName] = findMatches(
      'lib/Native/Widget/androidWidgetGateway.tsx',
      /WIDGET_NAME = '(\w+)'/g,
    );
    assertIntentFilter(getElement('receiver', `.widget.${widgetName}`), [
      'android.appwidget.action.APPWIDGET_UPDATE',
    ]);
  });

  test('the midnight alarm is rescheduled after a reboot or a clock change', () => {
    assertIntentFilter(getElement('receiver', '.widget.MidnightReceiver'), [
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.TIME_SET',
    ]);
  });

  test("WidgetImageProvider replaces the library's unrestricted provider", () => {
    const libraryManifest = readXml(
      `${WIDGET_LIBRARY_DIRECTORY}/AndroidManifestNew.xml`,
    );
    const original = getElement(
      'provider',
      '.RNWidgetImageProvider',
      libraryManifest,
    );
    const removal = getElement(
      'provider',
      'com.reactnativeandroidwidget.RNWidgetImageProvider',
    );
    const replacement = getElement('provider', '.widget.WidgetImageProvider');
    assert.equal(removal.getAttribute('tools:node'), 'remove');
    assert.equal(
      replacement.getAttribute('android:authorities'),
      original.getAttribute('android:authorities'),
    );
  });

  test('the widget library is patched', () => {
    const filePath = `${WIDGET_LIBRARY_DIRECTORY}/java/com/reactnativeandroidwidget/RNWidget.java`;
    assert.ok(
      readText(filePath).includes('randomUUID'),
      'Run npm run postinstall',
    );
  });

  test('the exact-alarm permission is removed', () => {
    const permission = getElement(
      'uses-permission',
      'android.permission.SCHEDULE_EXACT_ALARM',
    );
    assert.equal(permission.getAttribute('tools:node'), 'remove');
  });

  test('app data is excluded from backups', () => {
    const application = getElement('application', '.MainApplication');
    assert.equal(application.getAttribute('android:allowBackup'), 'false');
    assert.ok(application.hasAttribute('android:dataExtractionRules'));
  });

  test('the build type decides whether cleartext traffic is allowed', () => {
    const application = getElement('application', '.MainApplication');
    assert.equal(
      application.getAttribute('android:usesCleartextTraffic'),
      '${usesCleartextTraffic}',
    );
  });

  test('debug builds load the debug entry point', () => {
    assert.deepEqual(
      findMatches(
        `${KOTLIN_DIRECTORY}/MainApplication.kt`,
        /jsMainModulePath = "(.+)"/g,
      ),
      [DEBUG_ENTRY_MODULE],
    );
  });
});

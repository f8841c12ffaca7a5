import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {describe, test} from 'node:test';
import {PBXCopyFilesBuildPhase} from '@bacons/xcode';
import type {PBXNativeTarget} from '@bacons/xcode';
import {FONTS} from '../../styles/theme';
import {
  APPLICATION_ID,
  DEBUG_ENTRY_MODULE,
  findMatches,
  findMissing,
  IOS_SOURCE_DIRECTORIES,
  listFiles,
  URL_SCHEME,
} from './projectFiles';
import {getConfiguration, getTarget, listPhaseFiles} from './xcodeProject';

const PLUGINS_DIRECTORY_SPEC = 13;

const app = getTarget('Magamkok');
const widget = getTarget('TodayWidgetExtension');
const share = getTarget('ShareExtension');
const targets = [app, widget, share];
const [appInfo, widgetInfo, shareInfo] = targets.map(target =>
  getConfiguration(target, 'Release').getInfoPlist(),
);

function listSources(target: PBXNativeTarget): string[] {
  return listPhaseFiles(target.getSourcesBuildPhase());
}

function listResources(target: PBXNativeTarget): string[] {
  return listPhaseFiles(target.getResourcesBuildPhase());
}

function assertClassExists(
  target: PBXNativeTarget,
  qualifiedName: string,
): void {
  const qualifiedNames = listSources(target)
    .flatMap(filePath => findMatches(filePath, /^class (\w+)/gm))
    .map(className => `$(PRODUCT_MODULE_NAME).${className}`);
  assert.deepEqual(findMissing([qualifiedName], qualifiedNames), []);
}

describe('iOS project', () => {
  test('the targets compile exactly the source files on disk', () => {
    assert.deepEqual(
      new Set(targets.flatMap(listSources)),
      new Set(listFiles(IOS_SOURCE_DIRECTORIES, /\.(m|swift)$/)),
    );
  });

  test('every bundled resource exists', () => {
    const resources = targets.flatMap(listResources);
    assert.deepEqual(
      resources.filter(path => !existsSync(path)),
      [],
    );
  });

  test('the app builds and embeds both extensions', () => {
    const embedPhase = app.getBuildPhase(PBXCopyFilesBuildPhase);
    assert.equal(embedPhase?.props.dstSubfolderSpec, PLUGINS_DIRECTORY_SPEC);
    assert.deepEqual(
      embedPhase.props.files.map(file => file.props.fileRef?.uuid),
      [widget, share].map(target => target.props.productReference?.uuid),
    );
    assert.ok(
      app.getDependencyForTarget(widget) && app.getDependencyForTarget(share),
    );
  });

  for (const configurationName of ['Debug', 'Release']) {
    const configurations = targets.map(target =>
      getConfiguration(target, configurationName),
    );

    test(`${configurationName} extension identifiers extend the app's`, () => {
      assert.deepEqual(
        configurations.map(
          ({props}) => props.buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
        ),
        [APPLICATION_ID, `${APPLICATION_ID}.widget`, `${APPLICATION_ID}.share`],
      );
    });

    test(`${configurationName} entitlements have the App Group that the code uses`, () => {
      const usedGroups = [
        ...findMatches('lib/Native/sharedFiles.ts', /'(group\..+)'/g),
        ...findMatches('ios/Shared/SharedFiles.swift', /"(group\..+)"/g),
      ];
      for (const configuration of configurations) {
        const [group] =
          configuration.getEntitlements()[
            'com.apple.security.application-groups'
          ];
        assert.deepEqual(usedGroups, [group, group]);
      }
    });
  }

  test('the widget target is a WidgetKit extension', () => {
    assert.equal(
      widgetInfo.NSExtension.NSExtensionPointIdentifier,
      'com.apple.widgetkit-extension',
    );
  });

  test('the share target is a share extension for text and links', () => {
    const extension = shareInfo.NSExtension;
    const rule = extension.NSExtensionAttributes.NSExtensionActivationRule;
    assert.equal(
      extension.NSExtensionPointIdentifier,
      'com.apple.share-services',
    );
    assert.equal(rule.NSExtensionActivationSupportsText, true);
    assert.equal(rule.NSExtensionActivationSupportsWebURLWithMaxCount, 1);
    assertClassExists(share, extension.NSExtensionPrincipalClass);
  });

  test('the widget decodes only fields that types/widget.ts declares', () => {
    const decodedFields = findMatches(
      'ios/TodayWidget/WidgetSnapshot.swift',
      /^ {2}let (\w+):/gm,
    );
    const declaredFields = findMatches('types/widget.ts', /^ {2}(\w+):/gm);
    assert.notEqual(decodedFields.length, 0);
    assert.deepEqual(findMissing(decodedFields, declaredFields), []);
  });

  test('the app uses the scene lifecycle', () => {
    const {UISceneConfigurations} = appInfo.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assertClassExists(app, scene.UISceneDelegateClassName);
  });

  test('the app opens app links', () => {
    assert.deepEqual(appInfo.CFBundleURLTypes[0].CFBundleURLSchemes, [
      URL_SCHEME,
    ]);
  });

  test("the app registers the theme's fonts", () => {
    const fontPaths = Object.values(FONTS).map(font => `fonts/${font}.otf`);
    assert.deepEqual(new Set(appInfo.UIAppFonts), new Set(fontPaths));
    assert.ok(fontPaths.every(path => existsSync(`assets/${path}`)));
    assert.ok(listResources(app).includes('assets/fonts'));
  });

  test('the app bundles its privacy manifest', () => {
    assert.ok(
      listResources(app).includes('ios/Magamkok/PrivacyInfo.xcprivacy'),
    );
  });

  test('Korean and English define the same strings', () => {
    const [englishKeys, koreanKeys] = ['en', 'ko'].map(language =>
      listFiles([`ios/Shared/${language}.lproj`], /\.strings$/).flatMap(
        filePath => findMatches(filePath, /^"(.+)" = ".+";$/gm),
      ),
    );
    assert.deepEqual(koreanKeys, englishKeys);
  });

  test('Info.plist allows no cleartext traffic', () => {
    assert.deepEqual(
      {...appInfo.NSAppTransportSecurity},
      {NSAllowsArbitraryLoads: false},
    );
  });

  test('only debug builds load the debug entry point', () => {
    const entryFiles = ['Debug', 'Release'].map(name =>
      Reflect.get(
        getConfiguration(app, name).props.buildSettings,
        'ENTRY_FILE',
      ),
    );
    assert.deepEqual(entryFiles, [`${DEBUG_ENTRY_MODULE}.ts`, undefined]);
    assert.deepEqual(
      findMatches(
        'ios/Magamkok/ReactNativeDelegate.swift',
        /forBundleRoot: "(.+)"/g,
      ),
      [DEBUG_ENTRY_MODULE],
    );
  });
});

import assert from 'node:assert/strict';
import {join, relative} from 'node:path';
import {
  PBXFileReference,
  PBXGroup,
  PBXNativeTarget,
  PBXVariantGroup,
  XcodeProject,
} from '@bacons/xcode';
import type {AnyBuildPhase, XCBuildConfiguration} from '@bacons/xcode';

const project = XcodeProject.open('ios/Magamkok.xcodeproj/project.pbxproj');

export function getTarget(name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(
    ({props}) => props.name === name,
  );
  assert.ok(
    target && PBXNativeTarget.is(target),
    `The Xcode project has no target ${name}`,
  );
  return target;
}

export function getConfiguration(
  target: PBXNativeTarget,
  name: string,
): XCBuildConfiguration {
  const {buildConfigurations} = target.props.buildConfigurationList.props;
  const configuration = buildConfigurations.find(
    ({props}) => props.name === name,
  );
  assert.ok(configuration, `${target.props.name} has no configuration ${name}`);
  return configuration;
}

function listLocalizedFiles(variants: PBXVariantGroup): string[] {
  const parentGroup = variants.getReferrers().find(PBXGroup.is);
  return variants.props.children.map(({props}) =>
    join('ios', parentGroup?.props.path ?? '', props.path ?? ''),
  );
}

/** Paths are relative to the repository; a localised file yields one path per language. */
export function listPhaseFiles(phase: AnyBuildPhase): string[] {
  return phase.props.files.flatMap(({props: {fileRef}}) => {
    if (PBXVariantGroup.is(fileRef)) {
      return listLocalizedFiles(fileRef);
    }
    assert.ok(
      PBXFileReference.is(fileRef),
      'A build file has no file reference',
    );
    return relative('.', fileRef.getRealPath());
  });
}

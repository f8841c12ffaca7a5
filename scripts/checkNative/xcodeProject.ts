import assert from 'node:assert/strict';
import {relative} from 'node:path';
import {
  PBXFileReference,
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

/** Paths are relative to the repository; a localised file yields one path per language. */
export function listPhaseFiles(phase: AnyBuildPhase): string[] {
  return phase.props.files
    .flatMap<unknown>(({props: {fileRef}}) =>
      PBXVariantGroup.is(fileRef) ? fileRef.props.children : [fileRef],
    )
    .filter(PBXFileReference.is)
    .map(reference => relative('.', reference.getRealPath()));
}

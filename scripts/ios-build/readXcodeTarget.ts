import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  PBXCopyFilesBuildPhase,
  PBXFileSystemSynchronizedBuildFileExceptionSet,
  PBXNativeTarget,
  PBXResourcesBuildPhase,
  XcodeProject,
} from '@bacons/xcode';
import plist from '@expo/plist';

export const TARGETS_DIRECTORY = 'modules/screen-time/ios/targets';

type Dictionary = Record<string, unknown>;

interface XcodeTarget {
  name: string;
  /** Of the default configuration, which is Release. */
  buildSettings: Dictionary;
  infoPlist: Dictionary;
  entitlements: Dictionary;
  /** The names of the target's resources and of the files in its synchronized directories. */
  fileNames: string[];
  embeddedProductNames: string[];
}

export function readXcodeTarget(iosDirectory: string, name: string): XcodeTarget {
  const project = XcodeProject.open(path.join(iosDirectory, 'Ajar.xcodeproj/project.pbxproj'));
  const target = project.rootObject.props.targets.find((item) => item.props.name === name);
  if (!PBXNativeTarget.is(target)) throw new Error(`The project has no target with name ${name}`);

  const buildSettings: Dictionary = { ...target.getDefaultConfiguration().props.buildSettings };
  const readPlist = (settingName: string): Dictionary => {
    const filePath = path.join(iosDirectory, String(buildSettings[settingName]));
    return plist.parse(readFileSync(filePath, 'utf8')) as Dictionary;
  };
  return {
    name,
    buildSettings,
    infoPlist: readPlist('INFOPLIST_FILE'),
    entitlements: readPlist('CODE_SIGN_ENTITLEMENTS'),
    fileNames: [
      ...listPhaseFileNames(target.getBuildPhase(PBXResourcesBuildPhase)),
      ...listSynchronizedFileNames(target, path.join(iosDirectory, '..', TARGETS_DIRECTORY)),
    ],
    embeddedProductNames: listPhaseFileNames(target.getBuildPhase(PBXCopyFilesBuildPhase)),
  };
}

function listPhaseFileNames(
  phase: PBXResourcesBuildPhase | PBXCopyFilesBuildPhase | null,
): string[] {
  return (phase?.props.files ?? []).map((file) =>
    path.basename(file.props.fileRef.props.path ?? ''),
  );
}

function listSynchronizedFileNames(target: PBXNativeTarget, targetsDirectory: string): string[] {
  return (target.props.fileSystemSynchronizedGroups ?? []).flatMap((group) => {
    const excludedNames = (group.props.exceptions ?? [])
      .filter((item) => PBXFileSystemSynchronizedBuildFileExceptionSet.is(item))
      .flatMap((exceptionSet) => exceptionSet.props.membershipExceptions ?? [])
      .map((excludedPath) => path.basename(excludedPath));
    return readdirSync(path.join(targetsDirectory, group.props.path ?? '')).filter(
      (fileName) => !excludedNames.includes(fileName),
    );
  });
}

const { writeFileSync } = require('node:fs');

const { XcodeProject } = require('@bacons/xcode');
const { build } = require('@bacons/xcode/json');
const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');

const IPHONE_DEVICE_FAMILY = '1';

/**
 * Adjusts the targets that `@bacons/apple-targets` generates, where it offers no option.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withScreenTimeTargets(config) {
  // Those targets are created after the `withXcodeProject` mods have run.
  return withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot);
      const project = XcodeProject.open(projectPath);
      for (const target of project.rootObject.props.targets) {
        // Each extension's Info.plist passes this setting to Swift.
        target.setBuildSetting('APP_GROUP_IDENTIFIER', config.ios.infoPlist.AppGroupIdentifier);
        target.setBuildSetting('TARGETED_DEVICE_FAMILY', IPHONE_DEVICE_FAMILY);
      }
      limitSharedGroupToExtensions(project);
      writeFileSync(projectPath, build(project.toJSON()));
      return modConfig;
    },
  ]);
};

/**
 * The app compiles `_shared` through the AjarScreenTime pod. The generated membership exceptions
 * list every shared file, and Xcode reads an exception as an exclusion, so they are removed.
 *
 * @param {XcodeProject} project
 */
function limitSharedGroupToExtensions(project) {
  const appTarget = project.rootObject.getMainAppTarget('ios');
  const groups = appTarget.props.fileSystemSynchronizedGroups;
  const sharedGroup = groups.find((group) => group.props.path === '_shared');
  appTarget.props.fileSystemSynchronizedGroups = groups.filter((group) => group !== sharedGroup);
  for (const exceptionSet of sharedGroup.props.exceptions.splice(0)) {
    exceptionSet.removeFromProject();
  }
}

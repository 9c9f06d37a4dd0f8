import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import plist from '@expo/plist';
import { type ConfigPlugin, IOSConfig, withXcodeProject, type XcodeProject } from 'expo/config-plugins';

const TARGET = 'expo-sharing-extension';
const MANIFEST = `${TARGET}/PrivacyInfo.xcprivacy`;

/** It passes a share on through the app group's defaults, and deletes its own old files by their dates. */
const PRIVACY = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
    },
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
      NSPrivacyAccessedAPITypeReasons: ['C617.1'],
    },
  ],
};

/** The usual helper looks for a phase named "Resources", finds only the app's, and would give the app two manifests. */
function addManifest(project: XcodeProject): void {
  const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
  const phases = project.hash.project.objects.PBXResourcesBuildPhase;
  const [resources] = target.buildPhases.flatMap(({ value }: { value: string }) => phases[value] ?? []);
  IOSConfig.XcodeUtils.addFileToGroupAndLink({
    project,
    targetUuid,
    filepath: MANIFEST,
    groupName: '',
    addFileToProject: ({ file }) => {
      project.addToPbxFileReferenceSection(file);
      project.addToPbxBuildFileSection(file);
      resources.files.push({ value: file.uuid, comment: file.basename });
    },
  });
}

/**
 * Gives expo-sharing's iOS extension the app's name, in place of its target's, and the privacy manifest that the
 * App Store requires of it. List it before expo-sharing: the plugin listed last runs first.
 */
const withShareExtensionDetails: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const root = mod.modRequest.platformProjectRoot;
    const infoPath = join(root, TARGET, 'Info.plist');
    const info = plist.parse(await readFile(infoPath, 'utf8'));
    await writeFile(infoPath, plist.build({ ...info, CFBundleDisplayName: mod.name }));

    await writeFile(join(root, MANIFEST), plist.build(PRIVACY));
    if (!mod.modResults.hasFile(MANIFEST)) addManifest(mod.modResults);
    return mod;
  });

export default withShareExtensionDetails;

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path/posix';
import plist from 'plist';
import xcode from 'xcode';

const PROJECT_FILE = 'ios/Paceflock.xcodeproj/project.pbxproj';

function removeQuotes(value = '') {
  return value.replace(/^"|"$/g, '');
}

/** Returns `[id, path]` for each file reference under the group `id`. */
function listFilePaths(objects, id, parentDirectory) {
  const item = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  const itemPath = path.join(parentDirectory, removeQuotes(item.path));
  if (!item.children) return [[id, itemPath]];
  return item.children.flatMap(({ value }) => listFilePaths(objects, value, itemPath));
}

function readTargets() {
  const { objects, rootObject } = xcode.project(PROJECT_FILE).parseSync().hash.project;
  const project = objects.PBXProject[rootObject];
  const pathsById = new Map(listFilePaths(objects, project.mainGroup, 'ios'));

  return project.targets.map(({ value: targetId }) => {
    const { name, buildPhases, buildConfigurationList } = objects.PBXNativeTarget[targetId];
    const buildFiles = buildPhases
      .map(
        ({ value }) => objects.PBXSourcesBuildPhase[value] ?? objects.PBXResourcesBuildPhase[value],
      )
      .flatMap((phase) => phase?.files ?? [])
      .map(({ value }) => pathsById.get(objects.PBXBuildFile[value].fileRef))
      // `pod install` generates these.
      .filter((file) => !file.startsWith('ios/Pods/'));
    const settings = objects.XCConfigurationList[buildConfigurationList].buildConfigurations.map(
      ({ value }) => objects.XCBuildConfiguration[value].buildSettings,
    );
    const settingFiles = settings
      .flatMap((setting) => [setting.INFOPLIST_FILE, setting.CODE_SIGN_ENTITLEMENTS])
      .filter(Boolean)
      .map((file) => path.join('ios', removeQuotes(file)));
    return { name, files: [...new Set([...buildFiles, ...settingFiles])] };
  });
}

function checkTarget({ name, files }) {
  const missingFiles = files.filter((file) => !existsSync(file));
  if (missingFiles.length > 0) return missingFiles.map((file) => `${name}: ${file} does not exist`);

  const infoFile = files.find((file) => file.endsWith('/Info.plist'));
  const { UIAppFonts: fonts = [] } = plist.parse(readFileSync(infoFile, 'utf8'));
  return fonts
    .filter((font) => !files.some((file) => path.basename(file) === font))
    .map((font) => `${name}: UIAppFonts lists ${font}, which is not a resource of the target`);
}

/** Checks that each target's files exist, and that each Swift file in ios/ belongs to a target. */
export function checkXcodeProject(files) {
  const targets = readTargets();
  const targetFiles = new Set(targets.flatMap((target) => target.files));
  const unusedFiles = files.filter(
    (file) => /^ios\/.*\.swift$/.test(file) && !targetFiles.has(file),
  );
  return [
    ...targets.flatMap(checkTarget),
    ...unusedFiles.map((file) => `${file} belongs to no target`),
  ];
}

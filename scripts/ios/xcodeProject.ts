import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';

/** A reference in project.pbxproj. `comment` holds the name of the referenced object. */
interface Reference {
  value: string;
  comment: string;
}

export function readPlist(path: string): Record<string, unknown> {
  return { ...plist.parse(readFileSync(path, 'utf8')) };
}

/** Returns the sorted names of the files in the app target's build phases of `phaseType`. */
export function listAppTargetFiles(phaseType: 'Sources' | 'Resources' | 'CopyFiles'): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(process.cwd());
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, 'Daymark');
  const phaseReferences: Reference[] = target.buildPhases;
  const phasesById: Record<string, { files: Reference[] }> =
    project.hash.project.objects[`PBX${phaseType}BuildPhase`];
  return phaseReferences
    .flatMap((reference) => phasesById[reference.value]?.files ?? [])
    .map((file) => file.comment.replace(/ in .*/, ''))
    .sort();
}

/** Returns the Debug and Release values of the project's setting `name`, which targets inherit. */
export function readProjectSetting(name: string): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(process.cwd());
  const listId: string = project.getFirstProject().firstProject.buildConfigurationList;
  return IOSConfig.XcodeUtils.getBuildConfigurationsForListId(project, listId).map(
    ([, { buildSettings }]) => IOSConfig.XcodeUtils.unquote(buildSettings[name] ?? ''),
  );
}

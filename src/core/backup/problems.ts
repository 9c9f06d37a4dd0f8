import { UserError } from '../errors';
import { PhotoProblem } from './photoProblem';

export function notZip(file: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.notZip',
      message: '{file} is not a ZIP file. Choose a backup that this app made.',
      values: { file },
    },
  );
}

export function cutShort(file: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.cutShort',
      message: '{file} is cut short: its end is missing. Copy or download it again.',
      values: { file },
    },
  );
}

export function damagedZip(file: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.damagedZip',
      message: '{file} is damaged: its list of contents cannot be read. Try another copy.',
      values: { file },
    },
  );
}

export function notBackup(file: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.notBackup',
      message: '{file} is a ZIP file, but not a backup of this app. A backup holds collection.json.',
      values: { file },
    },
  );
}

export function encrypted(file: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.encrypted',
      message: '{file} is locked with a password. Unzip it, then zip it again without one.',
      values: { file },
    },
  );
}

export function unknownCompression(file: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.unknownCompression',
      message: '{file} uses a compression that this app cannot read. Unzip it, then zip it again the ordinary way.',
      values: { file },
    },
  );
}

export function unsafePath(path: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.unsafePath',
      message: 'The backup holds a path that leaves its folder: {path}. It was not restored.',
      values: { path },
    },
  );
}

export function damagedEntry(path: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.damagedEntry',
      message: '{path} in the backup is damaged. Try another copy.',
      values: { path },
    },
  );
}

export function largerThanDeclared(path: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.largerThanDeclared',
      message: '{path} in the backup is far larger than it claims to be. It was not restored.',
      values: { path },
    },
  );
}

export function cycle(name: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.cycle',
      message: 'The backup is damaged: the group “{name}” lies inside itself.',
      values: { name },
    },
  );
}

export function lostParent(name: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.lostParent',
      message: 'The backup is damaged: “{name}” belongs to a group that is not listed before it.',
      values: { name },
    },
  );
}

export function tooDeep(name: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.tooDeep',
      message: 'The backup is damaged: the group “{name}” is nested too deeply.',
      values: { name },
    },
  );
}

export function badRecord(position: number): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.badRecord',
      message: 'The backup is damaged: entry {position} of collection.json is not a valid group or item.',
      values: { position },
    },
  );
}

export function newerVersion(): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.newerVersion',
      message: 'This backup was made by a newer version of the app. Update the app, then restore it.',
    },
  );
}

export function changedMeanwhile(): UserError {
  return new UserError(
    /* i18n */ {
      id: 'backup.changedMeanwhile',
      message: 'The collection changed while it was being backed up. Try again.',
    },
  );
}

export function missingPhoto(name: string, path: string): PhotoProblem {
  return new PhotoProblem(
    /* i18n */ {
      id: 'backup.missingPhoto',
      message:
        'A photo of “{name}” is missing from the backup ({path}). For an automatic backup, choose all the files in its folder together.',
      values: { name, path },
    },
  );
}

export function damagedPhoto(name: string, path: string): PhotoProblem {
  return new PhotoProblem(
    /* i18n */ {
      id: 'backup.damagedPhoto',
      message: 'A photo of “{name}” in the backup is damaged ({path}).',
      values: { name, path },
    },
  );
}

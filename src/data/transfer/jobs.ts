// The one target of every lazy import of these. Expo moves what two lazy chunks share into the bundle that loads at start.
export { inspectBackup } from '@/core/backup/inspect';
export { previewImport, previewSheet } from '@/core/import/importFile';
export { guessMapping, withMeaning } from '@/core/import/mapping';
export { summarize } from '@/core/import/summary';
export { backUpToFolder } from './automaticBackup';
export { writeBackup } from './backup';
export { writeExport } from './export';
export { countNew, importPlan } from './import';
export { writeRescue } from './rescue';
export { restoreBackup } from './restore';

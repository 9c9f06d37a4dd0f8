import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { UserError } from '@/core/errors';
import type { Meaning } from '@/core/import/columns';
import type { ImportPreview, Sheet } from '@/core/import/importFile';
import type { Mapping } from '@/core/import/mapping';
import type { PlanSummary } from '@/core/import/summary';
import type { TaskOptions } from '@/core/task';
import { useStore } from '@/features/app/services';
import { pickFiles } from '@/platform/documents';
import { say, showDone } from '@/ui/feedback';
import { withProgress } from '@/ui/withProgress';
import { type Jobs, loadJobs } from '../loadJobs';
import { describeImport } from './describeImport';

export interface PendingImport {
  preview: ImportPreview;
  summary: PlanSummary;
  /** What the collection does not have yet. */
  fresh: { groups: number; items: number };
}

interface ImportFlow {
  pending: PendingImport | null;
  /** Why the last file was refused. */
  refusal: string | null;
  pickFile(): Promise<void>;
  setMeaning(column: number, meaning: Meaning): Promise<void>;
  setHasHeader(hasHeader: boolean): Promise<void>;
  finish(groupName: string | null): Promise<void>;
}

export function useImport(): ImportFlow {
  const store = useStore();
  const [pending, setPending] = useState<PendingImport | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  async function read(job: (jobs: Jobs, options: TaskOptions) => Promise<ImportPreview>): Promise<void> {
    const next = await withProgress(t`Reading…`, async (options) => {
      const jobs = await loadJobs();
      const preview = await job(jobs, options);
      return { preview, summary: jobs.summarize(preview), fresh: await jobs.countNew(store, preview, options.signal) };
    });
    setPending(next);
    setRefusal(null);
  }

  async function pickFile(): Promise<void> {
    const picked = await pickFiles({ multiple: false });
    if (!picked) return;
    try {
      await read((jobs, options) => jobs.previewImport(picked.files[0], options));
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      setPending(null);
      setRefusal(say(error.text));
    } finally {
      picked.release();
    }
  }

  async function remap(change: (jobs: Jobs, sheet: Sheet) => Mapping): Promise<void> {
    const { file, sheet } = pending?.preview ?? {};
    if (file && sheet)
      await read((jobs, options) => jobs.previewSheet(file, sheet.table, change(jobs, sheet), options));
  }

  async function finish(groupName: string | null): Promise<void> {
    if (!pending) return;
    const { added, undo } = await withProgress(t`Importing…`, async (options) =>
      (await loadJobs()).importPlan(store, pending.preview, { groupName }, options),
    );
    router.dismissTo('/');
    const counts = describeImport(added);
    showDone(t`Imported ${counts}`, undo);
  }

  return {
    pending,
    refusal,
    pickFile,
    setMeaning: (column, meaning) => remap((jobs, { mapping }) => jobs.withMeaning(mapping, column, meaning)),
    setHasHeader: (hasHeader) => remap((jobs, { table }) => jobs.guessMapping(table, hasHeader)),
    finish,
  };
}

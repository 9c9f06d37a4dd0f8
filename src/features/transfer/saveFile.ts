import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import type { PageText } from '@/core/backup/indexHtml';
import { safeFileName } from '@/core/export/fileName';
import type { ByteSink } from '@/core/ports/bytes';
import { explainStorageError } from '@/core/storageErrors';
import type { TaskOptions } from '@/core/task';
import { prepareFile } from '@/platform/documents';
import type { OutgoingFile } from '@/platform/documents/types';
import { confirm } from '@/ui/confirm';
import { withProgress } from '@/ui/withProgress';

const MIME_TYPES = { zip: 'application/zip', html: 'text/html', csv: 'text/csv' };

/** Writes a dated file behind a progress sheet. */
export function writeFile<Result>(
  { title, stem, extension }: { title: string; stem: string; extension: keyof typeof MIME_TYPES },
  write: (sink: ByteSink, options: TaskOptions) => Promise<Result>,
): Promise<OutgoingFile<Result>> {
  const name = safeFileName(stem, new Date(), extension);
  return withProgress(title, (options) =>
    prepareFile(name, MIME_TYPES[extension], (sink) => write(sink, options)).catch((error: unknown) =>
      Promise.reject(explainStorageError(error)),
    ),
  );
}

/** True once the backup is known to be saved. A share sheet does not say, and a wrong date would give false comfort. */
export async function deliverBackup(file: OutgoingFile<unknown>): Promise<boolean> {
  if ((await file.deliver()) === 'saved') return true;
  return confirm({
    title: t`Did you save the backup?`,
    message: t`It counts as your last backup only if you saved or sent the file.`,
    action: t`Yes, it is saved`,
    cancel: t`Not saved`,
  });
}

export function backupPage(): PageText {
  return { title: t`Favorites`, locale: i18n.locale };
}

export function describePhotosLeftOut(count: number): string {
  return plural(count, {
    one: '# photo could not be read and is left out.',
    other: '# photos could not be read and are left out.',
  });
}

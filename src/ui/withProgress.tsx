import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { TaskOptions } from '@/core/task';
import { Button } from './Button';
import { ask } from './dialogs';
import { percentDone } from './format';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';
import { SLOW_MS } from './Working';

type Job<T> = (options: Required<TaskOptions>) => Promise<T>;

interface Props<T> {
  title: string;
  job: Job<T>;
  onSettled: (outcome: { result: Promise<T> }) => void;
}

function ProgressSheet<T>({ title, job, onSettled }: Props<T>): ReactElement {
  const { t } = useLingui();
  const [controller] = useState(() => new AbortController());
  const [percent, setPercent] = useState(0);
  const [stopping, setStopping] = useState(false);
  const start = useEffectEvent(() => {
    const onProgress = (done: number, total: number): void => setPercent(percentDone(done, total));
    const result = job({ signal: controller.signal, onProgress });
    const settle = (): void => onSettled({ result });
    result.then(settle, settle);
  });
  useEffect(() => start(), []);
  const cancel = (): void => {
    setStopping(true);
    controller.abort();
  };
  return (
    <Sheet
      title={title}
      fadeInAfter={SLOW_MS}
      footer={<Button label={t`Cancel`} kind="quiet" disabled={stopping} onPress={cancel} />}
    >
      <ProgressBar label={title} done={percent} total={100} />
    </Sheet>
  );
}

/** Runs a job behind a sheet with progress and Cancel, and settles as the job does. A quick one ends unseen. */
export async function withProgress<T>(title: string, job: Job<T>): Promise<T> {
  const { result } = await ask<{ result: Promise<T> }>((answer) => (
    <ProgressSheet title={title} job={job} onSettled={answer} />
  ));
  return result;
}

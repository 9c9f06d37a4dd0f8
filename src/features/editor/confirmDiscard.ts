import { t } from '@lingui/core/macro';
import { confirm } from '@/ui/confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t`Discard your changes?`,
    message: t`They have not been saved.`,
    action: t`Discard`,
    cancel: t`Keep editing`,
    danger: true,
  });
}

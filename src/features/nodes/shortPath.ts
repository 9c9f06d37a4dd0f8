import { shorten } from '@/core/text/length';
import { formatPath } from '@/ui/format';

const LINE_LENGTH = 40;
const LEVELS = 3;
const OUTER_NAME_LENGTH = 16;

/** A path for one line. Its end says the most, so outer groups are shortened or left out first. */
export function shortPath(path: readonly { name: string }[]): string {
  const whole = formatPath(path);
  if (whole.length <= LINE_LENGTH) return whole;
  const shown = path
    .slice(-LEVELS)
    .map(({ name }, index, all) => ({ name: index < all.length - 1 ? shorten(name, OUTER_NAME_LENGTH) : name }));
  return formatPath(path.length > LEVELS ? [{ name: '…' }, ...shown] : shown);
}

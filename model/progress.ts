/** Reports on standard error: each percent in place on a terminal, and each tenth on its own line in a log. */
export function progressLine(title: string, total: number): (done: number) => void {
  const step = process.stderr.isTTY ? 1 : 10;
  let shown = -1;
  return (done) => {
    const percent = Math.floor((100 * done) / total / step) * step;
    if (percent === shown) return;
    shown = percent;
    process.stderr.write(`${title}: ${percent}%${process.stderr.isTTY && percent < 100 ? '\r' : '\n'}`);
  };
}

import { resolve } from 'node:path';

/** npm runs scripts in the project's root, but a path on the command line is relative to where it was typed. */
export const userPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

/** Runs a command, and ends with its error's message instead of a stack trace. */
export function run(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}

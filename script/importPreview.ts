// Prints what the app would import from a file: npm run -s import:preview -- FILE
import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { existsSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { type Message, UserError } from '../src/core/errors';
import { previewImport } from '../src/core/import/importFile';
import { pathOf } from '../src/core/import/model';
import { openFile } from './nodeFiles';

const i18n = setupI18n({ locale: 'en', messages: { en: {} } }).setMessagesCompiler(compileMessage);
const english = (message: Message): string => i18n._(message);

function refuse(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(argument: string | undefined): Promise<void> {
  if (!argument) return refuse('Usage: npm run -s import:preview -- FILE');
  // npm runs scripts in the project's root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? '.', argument);
  if (!existsSync(path) || !statSync(path).isFile()) return refuse(`${argument} is not a file.`);

  const { nodes, skipped, notices } = await previewImport(openFile(path));
  const result = {
    groups: nodes.filter(({ type }) => type === 'group').map(pathOf),
    items: nodes
      .filter(({ type }) => type === 'item')
      .map(({ parent, name, description, link, tags }) => ({ path: pathOf(parent), name, description, link, tags })),
    skipped: skipped.map(({ what, why }) => ({ what, why: english(why) })),
  };
  for (const notice of notices) console.error(english(notice));
  console.log(JSON.stringify(result, null, 2));
}

main(process.argv[2]).catch((error: unknown) => {
  if (!(error instanceof UserError)) throw error;
  refuse(english(error.text));
});

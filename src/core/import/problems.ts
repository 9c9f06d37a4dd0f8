import { type Message, UserError } from '../errors';

// Why a whole file is refused.

export function tooLarge(file: string, limit: number): UserError {
  return new UserError(
    /* i18n */ {
      id: 'import.tooLarge',
      message: '{file} is larger than {limit} MB. Split it, and import the parts one by one.',
      values: { file, limit },
    },
  );
}

export function tooManyRows(file: string, limit: number): UserError {
  return new UserError(
    /* i18n */ {
      id: 'import.tooManyRows',
      message: '{file} has more than {limit, number} rows. Split it, and import the parts one by one.',
      values: { file, limit },
    },
  );
}

export function tooManyColumns(file: string, row: number, limit: number): UserError {
  return new UserError(
    /* i18n */ {
      id: 'import.tooManyColumns',
      message: 'Row {row} of {file} has more than {limit} columns.',
      values: { file, row, limit },
    },
  );
}

export function archive(file: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'import.archive',
      message:
        '{file} is a ZIP file or a workbook. Unzip it or save the sheet as CSV, then import that. For a backup, use Restore.',
      values: { file },
    },
  );
}

export function notText(file: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'import.notText',
      message: '{file} is not a text file. Choose bookmarks in HTML, a CSV file, or saved places in JSON.',
      values: { file },
    },
  );
}

export function nothingFound(file: string): UserError {
  return new UserError(
    /* i18n */ { id: 'import.nothingFound', message: '{file} holds no bookmarks, rows or places.', values: { file } },
  );
}

export function unclosedQuote(file: string, row: number): UserError {
  return new UserError(
    /* i18n */ {
      id: 'import.unclosedQuote',
      message:
        'In {file}, a quotation mark in row {row} is not closed properly. Correct that row, and import the file again.',
      values: { file, row },
    },
  );
}

export function rowTooLong(file: string, row: number): UserError {
  return new UserError(
    /* i18n */ {
      id: 'import.rowTooLong',
      message: 'Row {row} of {file} is too long to be a row. It may have a quotation mark that is never closed.',
      values: { file, row },
    },
  );
}

export function brokenJson(file: string): UserError {
  return new UserError(
    /* i18n */ { id: 'import.brokenJson', message: '{file} is not valid JSON. It may be cut short.', values: { file } },
  );
}

export function otherJson(file: string): UserError {
  return new UserError(
    /* i18n */ {
      id: 'import.otherJson',
      message: '{file} is JSON, but holds no saved places. For bookmarks, export them from the browser as HTML.',
      values: { file },
    },
  );
}

// Why a part of a file is skipped.

export function browserQuery(): Message {
  return /* i18n */ { id: 'import.browserQuery', message: 'A saved search that works only inside Firefox.' };
}

export function nameless(): Message {
  return /* i18n */ { id: 'import.nameless', message: 'It has no name, link or description.' };
}

export function repeatedHeader(): Message {
  return /* i18n */ { id: 'import.repeatedHeader', message: 'It repeats the header.' };
}

export function totalRow(): Message {
  return /* i18n */ { id: 'import.totalRow', message: 'It adds up the rows above.' };
}

export function textTooLong(limit: number): Message {
  return /* i18n */ {
    id: 'import.textTooLong',
    message: 'Its text is longer than {limit, number} characters.',
    values: { limit },
  };
}

export function groupNameShortened(limit: number): Message {
  return /* i18n */ {
    id: 'import.groupNameShortened',
    message: 'The group is imported, with its name cut to {limit} characters.',
    values: { limit },
  };
}

// What the user should know before importing.

export function groupNotes(count: number): Message {
  return /* i18n */ {
    id: 'import.groupNotes',
    message:
      '{count, plural, one {The note on # folder is} other {The notes on # folders are}} left out, because groups hold no notes.',
    values: { count },
  };
}

export function titleRows(text: string): Message {
  return /* i18n */ {
    id: 'import.titleRows',
    message: 'The text above the header is left out: {text}',
    values: { text },
  };
}

export function folded(limit: number): Message {
  return /* i18n */ {
    id: 'import.folded',
    message: 'Folders deeper than {limit} levels are placed on the last level, with their names joined.',
    values: { limit },
  };
}

export function westernEncoding(): Message {
  return /* i18n */ {
    id: 'import.westernEncoding',
    message:
      'This file is not in UTF-8, so it was read as Western European text. If letters look wrong, save it as “CSV UTF-8” and import it again.',
  };
}

export function ambiguousDates(example: string): Message {
  return /* i18n */ {
    id: 'import.ambiguousDates',
    message:
      'Dates such as {example} could have the day or the month first. Choose which under Columns, or those items get the date of today.',
    values: { example },
  };
}

export function unreadableDates(example: string): Message {
  return /* i18n */ {
    id: 'import.unreadableDates',
    message: 'Dates such as “{example}” could not be read. They are kept in the description.',
    values: { example },
  };
}

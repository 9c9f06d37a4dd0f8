import notices from './licenses.json';
import { unwrap } from './unwrap';

it('joins wrapped lines, and keeps headings, paragraphs and list entries apart', () => {
  const lines = [
    '   Some License',
    '   Version 2',
    '   =========',
    '',
    '   Permission is hereby granted, free of charge, to any person obtaining',
    '   a copy of this software, provided that the following conditions are met:',
    '   * Redistributions of source code must retain the above copyright notice,',
    '     and this list.',
  ];
  expect(unwrap(lines.join('\r\n')).split('\n')).toEqual([
    'Some License',
    'Version 2',
    '',
    'Permission is hereby granted, free of charge, to any person obtaining a copy of this software, provided that the following conditions are met:',
    '* Redistributions of source code must retain the above copyright notice, and this list.',
  ]);
});

it('changes no word of any notice', () => {
  const words = (text) => text.split(/\s+/).filter((word) => /[^-=*]/.test(word));
  for (const { text } of notices) expect(words(unwrap(text))).toEqual(words(text));
});

import { contentSecurityPolicy, formatHeadersFile, parseHeadersFile, responseHeaders } from './headers';

it('names no other origin, but Sentry’s where a DSN is set, and never its key', () => {
  const plain = contentSecurityPolicy(undefined);
  expect(plain).not.toMatch(/https?:|\*|'unsafe-eval'/);
  expect(contentSecurityPolicy('https://key@errors.example.com/42')).toBe(
    plain.replace(/(connect-src [^;]*)/, '$1 https://errors.example.com'),
  );
});

it('reads back the headers that it wrote', () => {
  const headers = responseHeaders(contentSecurityPolicy(undefined));
  expect(parseHeadersFile(formatHeadersFile(headers))).toEqual(headers);
});

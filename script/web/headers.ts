export type HeaderMap = Record<string, string>;

/** The file from which Netlify, Cloudflare Pages and script/serve take a site's response headers. */
export const HEADERS_FILE = '_headers';

/** Holds the app to its own origin, and to Sentry's where a DSN is configured. */
export function contentSecurityPolicy(sentryDsn: string | undefined): string {
  const sentry = sentryDsn ? [new URL(sentryDsn).origin] : [];
  const directives = {
    'default-src': ["'self'"],
    'script-src': ["'self'", "'wasm-unsafe-eval'"],
    // Expo starts its workers through a blob on a cross-origin isolated page.
    'worker-src': ["'self'", 'blob:'],
    // React Native for Web writes its styles at run time.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'blob:', 'data:'],
    'connect-src': ["'self'", 'blob:', 'data:', ...sentry],
    'frame-src': ["'none'"],
    'object-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'none'"],
  };
  return Object.entries(directives)
    .map(([directive, sources]) => [directive, ...sources].join(' '))
    .join('; ');
}

export function responseHeaders(policy: string): HeaderMap {
  return {
    'Content-Security-Policy': `${policy}; frame-ancestors 'none'`,
    // Cross-origin isolation, without which WebAssembly has no threads.
    'Cross-Origin-Opener-Policy': 'same-origin',
    'Cross-Origin-Embedder-Policy': 'require-corp',
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
  };
}

export function formatHeadersFile(headers: HeaderMap): string {
  return ['/*', ...Object.entries(headers).map(([name, value]) => `  ${name}: ${value}`), ''].join('\n');
}

export function parseHeadersFile(text: string): HeaderMap {
  return Object.fromEntries([...text.matchAll(/^ +([\w-]+): (.*)$/gm)].map(([, name, value]) => [name, value]));
}

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- content security policy -->
    <!-- head start -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0e1110" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0e1110;
        }
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
    <script src="/install.js" defer></script>
  </head>
  <body>
    <noscript>This app needs JavaScript. <span lang="ja">このアプリにはJavaScriptが必要です。</span></noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <!-- scripts/buildBrand.ts fills in the brand, and writes the icons and the manifest. -->
    <title data-brand></title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <meta name="theme-color" content="#F5F5F5" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f5f5f5;
        text-rendering: geometricPrecision;
        word-spacing: 1px;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app draws. */
      #root:empty::before {
        content: '';
        width: 72px;
        height: 72px;
        margin: auto;
        border-radius: 16px;
        background: url('/favicon.png') center / cover;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121212;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Aplikasi ini memerlukan JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Tendbook</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fbfaff;
      }
      * {
        scrollbar-width: thin;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f0d1a;
        }
      }
    </style>
    <script src="/app/register.js" defer></script>
  </head>
  <body>
    <noscript>Tendbook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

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
      /* A date input stays left to right, so at the right edge its icon touches its text. */
      [dir="rtl"] ::-webkit-calendar-picker-indicator {
        margin-left: 12px;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 16px;
        color: #6d28d9;
        font:
          800 28px system-ui,
          sans-serif;
      }
      @media (prefers-reduced-motion: no-preference) {
        #splash img {
          animation: pulse 0.9s ease-in-out infinite alternate;
        }
      }
      @keyframes pulse {
        to {
          opacity: 0.55;
        }
      }
      @media (prefers-color-scheme: dark) {
        #splash {
          color: #c4b5fd;
        }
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
    <div id="splash"><img src="/app/icon.png" alt="" width="96" height="96" />Tendbook</div>
  </body>
</html>

<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- Without viewport-fit, a browser reports no room for the notch or the home bar. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: var(--ground);
        -webkit-text-size-adjust: 100%;
      }
      /* keepAboveKeyboard moves it. Containment makes it the frame of pickers and dialogs too. */
      body {
        position: fixed;
        inset: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left);
        margin: 0;
        contain: strict;
      }
      #root {
        display: flex;
        height: 100%;
      }
      #splash {
        position: absolute;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        background: #14555a;
        color: white;
        font:
          600 18px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img src="/app/icon-192.png" alt="" width="128" height="128" />
      <p>Opening your studio…</p>
      <noscript>Turn on JavaScript to use this app.</noscript>
    </div>
  </body>
</html>

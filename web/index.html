<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F0F3F5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#11171D" media="(prefers-color-scheme: dark)" />
    <title>Wartezimmer</title>
    <!-- The server answers ?plain with a page that needs no script. -->
    <noscript><meta http-equiv="refresh" content="0; url=?plain" /></noscript>
    <script data-polyfills="POLYFILLS">
      // Runs in any browser. The two tests stand for Safari 15 and Chromium 79; Firefox is asked for a method of 115.
      if (
        !window.BigInt64Array ||
        !CSS.supports('width', 'min(1px)') ||
        ('mozInnerScreenX' in window && !Array.prototype.toSorted)
      )
        location.replace('?plain');
      else if (!Set.prototype.union || !crypto.randomUUID)
        document.write('<script src="' + document.currentScript.dataset.polyfills + '"><\/script>');
    </script>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-touch.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./global.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <noscript
      ><a href="?plain">Weiter ohne JavaScript. <span lang="en">Go on without JavaScript.</span></a></noscript
    >
    <div id="root"></div>
  </body>
</html>

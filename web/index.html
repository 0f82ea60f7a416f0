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
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-touch.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./global.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <noscript>Bitte schalten Sie JavaScript ein. <span lang="en">Please turn on JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>

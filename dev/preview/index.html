<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Paceflock</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/frame.css" />
    <link rel="preload" as="script" href="%BUNDLE_URL%" />
  </head>
  <body>
    <div id="root" data-api-url="%API_URL%"></div>
    <script src="/canvaskit.js"></script>
    <script type="module">
      // Skia reads the CanvasKit global on import, and a phone has its fonts before the first layout.
      const fontLoads = [...document.fonts].map((font) => font.load());
      [globalThis.CanvasKit] = await Promise.all([CanvasKitInit(), ...fontLoads]);
      document.head.append(
        Object.assign(document.createElement('script'), { src: '%BUNDLE_URL%' }),
      );
    </script>
  </body>
</html>

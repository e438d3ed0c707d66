<!doctype html>
<html lang="pt-PT">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/180.png" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <style>
      :root {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #10464d;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        color: #fff;
        font:
          800 22px system-ui,
          sans-serif;
        text-align: center;
      }
      #splash img {
        display: block;
        margin: auto;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="splash"><img src="/icons/180.png" alt="" width="120" height="120" />Nightlife Guide</div>
    </div>
  </body>
</html>

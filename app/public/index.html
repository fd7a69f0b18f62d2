<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Incidents</title>
    <meta name="theme-color" content="#07519C" />
    <link rel="icon" href="/icons/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f5fafe;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* Grows with its text, as it does on a phone. */
      textarea:not([rows]) {
        field-sizing: content;
        max-height: 50vh;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #2f8cf0;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Deze app heeft JavaScript nodig.</noscript>
    <div id="root"></div>
  </body>
</html>

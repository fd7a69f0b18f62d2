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
    <link rel="icon" href="/icons/icon-32.png" />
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
      /* Stays hidden for as long as an ordinary start takes. */
      #not-loaded {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: safe center;
        gap: 40px;
        padding: 24px;
        overflow: auto;
        font:
          16px/1.5 system-ui,
          sans-serif;
        text-align: center;
        color: #0b2b45;
        animation: wait 4s;
      }
      @keyframes wait {
        from,
        to {
          visibility: hidden;
        }
      }
      #not-loaded p {
        max-width: 360px;
        margin: 0 0 16px;
      }
      #not-loaded a {
        display: inline-block;
        padding: 12px 28px;
        border-radius: 24px;
        background: #07519c;
        color: #fff;
        font-weight: 600;
        text-decoration: none;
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

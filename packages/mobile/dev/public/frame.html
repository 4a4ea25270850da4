<!doctype html>
<!-- Shows the preview in a phone-sized iframe, so that the app measures a phone's window. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Esquina</title>
    <link rel="icon" href="/favicon.svg" />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        color-scheme: light dark;
        background: light-dark(#e8e9ed, #101012);
      }
      main {
        position: relative;
        width: 390px;
        height: min(844px, 100vh - 48px);
        overflow: hidden;
        border-radius: 48px;
        box-shadow:
          0 0 0 9px #000,
          0 0 0 11px #55565b,
          0 24px 60px #0006;
      }
      iframe {
        width: 100%;
        height: 100%;
        border: 0;
      }
      /* The camera cutout and the home indicator. */
      main::before,
      main::after {
        content: '';
        position: absolute;
        left: 50%;
        translate: -50%;
        border-radius: 16px;
        pointer-events: none;
      }
      main::before {
        top: 10px;
        width: 108px;
        height: 30px;
        background: #000;
      }
      main::after {
        bottom: 8px;
        width: 134px;
        height: 5px;
        background: #fff;
        mix-blend-mode: difference;
      }
    </style>
  </head>
  <body>
    <main><iframe src="/" title="Esquina"></iframe></main>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <!-- Firestore's transport requests an image from google.com whenever its connection drops. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:" />
    <title>Leiebok</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      @font-face {
        font-family: Ionicons;
        src: url('/icons.woff2') format('woff2');
        font-display: block;
      }
    </style>
  </head>
  <body>
    <noscript>Leiebok trenger JavaScript. Leiebok needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

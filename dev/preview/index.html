<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Tebdila preview</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #dde1ea;
      }
      iframe {
        width: min(390px, 100vw);
        height: min(844px, 100vh);
        border: 0;
        border-radius: 40px;
      }
    </style>
  </head>
  <body>
    <!-- The frame gives the app a window of phone size. -->
    <iframe src="./app.html" title="Tebdila" allow="geolocation; microphone; clipboard-write"></iframe>
  </body>
</html>

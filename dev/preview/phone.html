<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Startklar</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="app"></div>
    <div id="status-bar" aria-hidden="true"></div>
    <script type="module" src="./phone/main.ts"></script>
  </body>
</html>

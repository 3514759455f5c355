<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Startklar preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="workbench"></div>
    <script type="module" src="./workbench/main.tsx"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Magamkok preview</title>
    <link rel="stylesheet" href="./panel/panel.css" />
    <script type="module" src="./panelEntry.tsx"></script>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#faf4e8" />
    <link rel="icon" href="data:," />
    <title>Walkday</title>
  </head>
  <body>
    <main id="phone"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

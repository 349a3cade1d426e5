<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lutong preview</title>
    <link rel="icon" href="/desk/assets/logo.svg" vite-ignore />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Development panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

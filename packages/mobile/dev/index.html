<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Esquina</title>
    <link rel="icon" href="/favicon.svg" />
    <script>
      if (window !== top) document.documentElement.className = 'framed';
      else if (innerWidth > 600) location.replace('/frame.html');
    </script>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

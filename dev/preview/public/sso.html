<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Farwatch</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <p>Returning to Farwatch…</p>
    <script>
      opener?.postMessage(location.search, location.origin);
    </script>
  </body>
</html>

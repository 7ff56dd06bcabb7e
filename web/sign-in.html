<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Wheelwake</title>
    <script type="module" src="./signIn/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

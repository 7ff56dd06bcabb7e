<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Follow a rider · Wheelwake</title>
    <script type="module" src="./spectator/main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

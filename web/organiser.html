<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Organiser · Wheelwake</title>
    <script type="module" src="./organiser/main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

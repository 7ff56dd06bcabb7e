<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Privacy · Wheelwake</title>
    <script type="module" src="./privacyMain.ts"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

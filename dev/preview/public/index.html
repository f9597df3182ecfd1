<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Fandeck</title>
    <script>
      // Expo adds the phone's entry point to this page, which a browser cannot run.
      location.replace('/devices.html');
    </script>
  </head>
  <body></body>
</html>

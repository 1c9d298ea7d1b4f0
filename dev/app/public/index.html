<!doctype html>
<!-- Expo's default page is white while it loads, and the app's own registers a service worker. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
  </head>
  <body style="overflow: hidden">
    <div id="root" style="display: flex; height: 100dvh"></div>
  </body>
</html>

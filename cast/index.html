<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Gavelday big screen</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="assets/page.css" />
    <script defer src="assets/main.js"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript in this browser to watch the auction.</noscript>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Gavelday preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: 'BarlowCondensed-Bold';
        src: url('/BarlowCondensed-Bold.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: black;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      /* A phone draws no scrollbars or input outlines, and falls back to its sans-serif font. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      html .font-display {
        font-family: 'BarlowCondensed-Bold', sans-serif;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <!-- After the styles that react-native-web adds to the head, so that Tailwind's classes win. -->
    <link rel="stylesheet" href="/preview.css" />
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Ovalo</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #000;
      }
      /* A desktop window shows the app at the width of a large phone. */
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

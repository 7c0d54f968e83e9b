<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>潮月ごよみ</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #1c3557;
        user-select: none;
      }
      * {
        scrollbar-width: none;
      }
      img {
        pointer-events: none;
      }
      input:focus-visible {
        outline: none;
      }
      /* A native form puts a switch at the end of its row, and has rows of at least 44 pt. */
      label {
        flex: 1;
        justify-content: space-between;
      }
      button {
        min-height: 44px;
      }
      select {
        margin: 0 10px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="%BUNDLE_URL%" defer></script>
  </body>
</html>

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
        min-height: 44px !important;
      }
      select {
        margin: 0 10px;
      }
      /* The browser's navigator shows a form sheet as a full page. These rules present it as a phone does. */
      [data-testid="form-sheet"] {
        flex-grow: 0 !important;
        margin-top: auto !important;
        border-radius: 16px 16px 0 0;
      }
      div:has(> [data-testid="form-sheet"]) {
        background: rgb(0 0 0 / 40%) !important;
      }
      div:has(> div > div > [data-testid="form-sheet"]) {
        background: none !important;
      }
      div:has(+ div > div > div > [data-testid="form-sheet"]) {
        display: flex !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="%BUNDLE_URL%" defer></script>
  </body>
</html>

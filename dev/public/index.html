<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>Crewfolk</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout on a phone. In a browser React Navigation collapses it, which
         would make its list measure every row as empty and lose the scroll position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* An inactive tab would otherwise stay reachable with the keyboard. */
      [aria-hidden='true'][style*='z-index: -1'] {
        visibility: hidden;
      }
      /* A multiline input grows with its text on a phone. A browser's has two fixed rows by default. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

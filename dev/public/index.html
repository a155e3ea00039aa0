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
      /* A text input's container shows the focus with its border. */
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ [role='switch']:checked) {
        background-color: white !important;
      }
      /* Gesture Handler sets touch-action: none, which would stop a touch from scrolling a strip or the pager. */
      [data-testid='fitted-image'] * {
        touch-action: pan-x pan-y !important;
      }
      /* Dragging a zoomed picture must pan it, not start a drag and drop. */
      img {
        -webkit-user-drag: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

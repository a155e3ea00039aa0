/** Corrects the DOM after each change, in the ways that only a browser needs. */
export function observeDocument(): void {
  const { title } = document;
  new MutationObserver(() => {
    // React Navigation sets the title to the route's internal name.
    if (document.title !== title) document.title = title;
    // A scroll view without focusable content needs a tab stop to be scrolled with the keyboard.
    document.querySelector("[data-testid='sample-pager']:not([tabindex])")?.setAttribute('tabindex', '0');
  }).observe(document, { childList: true, subtree: true });
}

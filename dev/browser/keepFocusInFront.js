/** A phone never focuses a covered screen; in a browser React Navigation only hides it from screen readers. */
export function keepFocusInFront(root) {
  new MutationObserver(() => {
    root
      .querySelectorAll('[inert]:not([aria-hidden=true])')
      .forEach(screen => (screen.inert = false));
    root
      .querySelectorAll('[aria-hidden=true]:has(h1)')
      .forEach(screen => (screen.inert = true));
  }).observe(root, { subtree: true, attributeFilter: ['aria-hidden'] });
}

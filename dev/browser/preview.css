/* A phone draws no focus ring or permanent scroll bar. */
* {
  outline: none;
  scrollbar-width: none;
}

/* The browser would otherwise scroll the list instead of dragging its row. */
[data-testid='drag-handle'] {
  touch-action: none;
}

/* A phone moves a view without painting it again; a browser does so only on its own layer. */
[data-testid='prompter-content'] {
  will-change: transform;
}

/* On a phone a covered screen keeps its layout. React Navigation gives it `display: none` in a
   browser, where FlashList would measure rows of zero height and render every one of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

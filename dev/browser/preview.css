/* A phone draws no focus ring or permanent scroll bar. */
* {
  outline: none;
  scrollbar-width: none;
}

/* The browser would otherwise scroll the list instead of dragging its row. */
[data-testid='drag-handle'] {
  touch-action: none;
}

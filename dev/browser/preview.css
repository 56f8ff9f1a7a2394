/* A phone draws no focus ring or permanent scroll bar. */
* {
  outline: none;
  scrollbar-width: none;
}

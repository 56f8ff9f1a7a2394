/** Closes the toast, if there is one. A click would fail when the toast times out first. */
export const dismissToast = (app) =>
  app.getControl('Dismiss').evaluateAll((buttons) => buttons.forEach((button) => button.click()));

/** The labels of the actions that a pedal can have. */
export const PEDAL_ACTIONS = {
  togglePlayback: 'Play or pause',
  nextLine: 'Next line',
  previousLine: 'Previous line',
  nextSection: 'Next section',
  previousSection: 'Previous section',
  nextSong: 'Next song',
  previousSong: 'Previous song',
};

/** Keys are named as expo-key-event reports them. */
export const DEFAULT_PEDAL_BINDINGS = {
  Space: 'togglePlayback',
  Enter: 'togglePlayback',
  ArrowDown: 'nextLine',
  ArrowRight: 'nextLine',
  ArrowUp: 'previousLine',
  ArrowLeft: 'previousLine',
  PageDown: 'nextSection',
  PageUp: 'previousSection',
};

/** A second press of one key within this interval is contact bounce. */
export const DEBOUNCE_INTERVAL_MS = 120;
/** How long a request for another song waits for the press that confirms it. */
export const CONFIRMATION_TIMEOUT_MS = 3000;

const KEY_LABELS = { ArrowDown: 'Down', ArrowUp: 'Up', ArrowLeft: 'Left', ArrowRight: 'Right' };

/** formatKeyName('PageDown') returns "Page Down", and formatKeyName('KeyB') returns "B". */
export function formatKeyName(key) {
  if (/^\d+$/.test(key)) return `Key ${key}`;
  return KEY_LABELS[key] ?? key.replace(/^(Key|Digit)/, '').replace(/([a-z])([A-Z\d])/g, '$1 $2');
}

export const getBoundKeys = (bindings, action) =>
  Object.keys(bindings).filter((key) => bindings[key] === action);

export const unbindAction = (bindings, action) =>
  Object.fromEntries(Object.entries(bindings).filter(([, boundAction]) => boundAction !== action));

/** Returns whether `press` repeats `previousPress` through contact bounce. Each is `{ key, timeMs }`. */
export const isBounce = (press, previousPress) =>
  press.key === previousPress?.key && press.timeMs - previousPress.timeMs < DEBOUNCE_INTERVAL_MS;

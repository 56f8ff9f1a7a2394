// Number.toLocaleString would create a formatter at each call, which on Hermes is a native call.
const numberFormat = new Intl.NumberFormat('en-US');

/** formatNumber(2000) returns "2,000". */
export const formatNumber = (value) => numberFormat.format(value);

/** formatCount(2, 'song') returns "2 songs". */
export const formatCount = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

/** formatDuration(142000) returns "2:22". */
export function formatDuration(durationMs) {
  const totalSeconds = Math.round(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** formatPercent(0.8) returns "80%". */
export const formatPercent = (ratio) => `${Math.round(ratio * 100)}%`;

/** Prefixes a non-zero `value` with a plus sign or a typographic minus sign. */
export function formatSignedNumber(value) {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

const COPY_SUFFIX = ' (copy)';

/** formatCopyName('Friday', 80) returns "Friday (copy)". A long `name` is cut to fit `maxLength`. */
export const formatCopyName = (name, maxLength) =>
  name.slice(0, maxLength - COPY_SUFFIX.length) + COPY_SUFFIX;

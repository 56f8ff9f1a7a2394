import { formatCount } from '../format';

const MESSAGE =
  'Your songs and setlists stay on this device. Your lesson progress comes back when you sign in again.';

/** Returns the text of the sign-out question. The counts are the unsent lessons and outbox entries. */
export function describeSignOut({ lessonCount, changeCount }) {
  const unsentItems = [
    lessonCount > 0 && `progress in ${formatCount(lessonCount, 'lesson')}`,
    changeCount > 0 && `${formatCount(changeCount, 'change')} in Teach or Community`,
  ].filter(Boolean);
  if (unsentItems.length === 0) return MESSAGE;
  return `${MESSAGE} Still to be sent when you next sign in here: ${unsentItems.join(' and ')}.`;
}

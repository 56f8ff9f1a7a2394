import { millisecondsInDay } from 'date-fns/constants';

/**
 * Returns `{ state, remainingDayCount }` for an invited `student`. `state` is "pending" until the
 * server has made the code, then "valid" and "expired".
 */
export function getInviteValidity({ inviteCode, inviteExpiresAt }, nowMs) {
  if (inviteCode === null) return { state: 'pending', remainingDayCount: 0 };
  if (inviteExpiresAt <= nowMs) return { state: 'expired', remainingDayCount: 0 };
  // Rounding keeps a new code at 14 days on a device whose clock is slightly behind the server's.
  const remainingDayCount = Math.round((inviteExpiresAt - nowMs) / millisecondsInDay);
  return { state: 'valid', remainingDayCount: Math.max(1, remainingDayCount) };
}

export const formatInviteMessage = ({ teacherName, url, formattedCode }) =>
  `${teacherName} invites you to guitar lessons in Strumcue. Open ${url} or enter the code ${formattedCode} in the Learn tab.`;

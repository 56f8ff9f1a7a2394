import { differenceInCalendarDays, isSameDay } from 'date-fns';
import { formatCount } from '../format';
import { getInviteValidity } from './invites';
import { listUnfinished } from './results';

const STUCK_ATTEMPT_COUNT = 3;
const INACTIVE_DAY_COUNT = 7;

// In the order of the roster.
const STATUS_COLORS = {
  overdue: 'error',
  stuck: 'warning',
  inactive: 'warning',
  inviteExpired: 'warning',
  unassigned: 'accentText',
  active: 'textSecondary',
  invited: 'textSecondary',
  removed: 'textSecondary',
};
const STATUS_KINDS = Object.keys(STATUS_COLORS);

const createStatus = (kind, text) => ({
  kind,
  text,
  color: STATUS_COLORS[kind],
  rank: STATUS_KINDS.indexOf(kind),
});

function formatDaysAgo(timestampMs, nowMs) {
  const dayCount = differenceInCalendarDays(nowMs, timestampMs);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
}

function getInviteStatus(student, nowMs) {
  const { state, remainingDayCount } = getInviteValidity(student, nowMs);
  if (state === 'expired') return createStatus('inviteExpired', 'Invite expired');
  if (state === 'pending') return createStatus('invited', 'Waiting for a code');
  return createStatus('invited', `Invited · ${formatCount(remainingDayCount, 'day')} left`);
}

function getJoinedStatus(student, assignments, nowMs) {
  const openAssignments = listUnfinished(assignments);
  const overdueCount = openAssignments.filter(({ isOverdue }) => isOverdue).length;
  if (overdueCount > 0)
    return createStatus('overdue', `${formatCount(overdueCount, 'lesson')} overdue`);

  const attemptCount = Math.max(0, ...openAssignments.map(({ attempts }) => attempts));
  if (attemptCount >= STUCK_ATTEMPT_COUNT)
    return createStatus('stuck', `Stuck after ${attemptCount} tries`);

  const joinedAt = student.joinedAt ?? nowMs;
  if (assignments.length === 0 && !isSameDay(joinedAt, nowMs))
    return createStatus('unassigned', 'Needs a first lesson');

  const lastActivityAt = Math.max(0, ...assignments.map((assignment) => assignment.lastActivityAt));
  // Time without an open assignment does not count as inactivity.
  const firstAssignedAt = Math.min(
    nowMs,
    ...openAssignments.map(({ createdAt }) => createdAt ?? nowMs),
  );
  const inactiveDayCount = differenceInCalendarDays(
    nowMs,
    Math.max(joinedAt, lastActivityAt, firstAssignedAt),
  );
  if (inactiveDayCount >= INACTIVE_DAY_COUNT)
    return createStatus('inactive', `No practice for ${inactiveDayCount} days`);

  return lastActivityAt > joinedAt
    ? createStatus('active', `Practised ${formatDaysAgo(lastActivityAt, nowMs)}`)
    : createStatus('active', `Joined ${formatDaysAgo(joinedAt, nowMs)}`);
}

/** Returns `{ kind, text, color, rank }`. The lowest `rank` needs the teacher's attention most. */
export function getStudentStatus(student, assignments, nowMs) {
  if (student.status === 'invited') return getInviteStatus(student, nowMs);
  if (student.status === 'joined') return getJoinedStatus(student, assignments, nowMs);
  return createStatus('removed', student.removedBy === 'student' ? 'Left your class' : 'Removed');
}

export const getInviteActionLabel = ({ kind }) =>
  kind === 'inviteExpired' ? 'Renew' : 'Show code';

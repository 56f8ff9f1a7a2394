import { getDayId } from '../learning/progress/practiceDays';
import { compareAssignments, compareStudentNames } from './dashboard';

// Excel reads a file without it in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// A spreadsheet evaluates a cell that starts with one of these signs. Where the list separator is a
// semicolon or a tab, a cell can also start after that character.
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

const STUDENT_HEADINGS = ['Student', 'Membership', 'Joined on'];
const RESULT_HEADINGS = [
  'Lesson',
  'Assigned on',
  'Due on',
  'Status',
  'Overdue',
  'Best score (%)',
  'Attempts',
  'Passed on',
];
const MEMBERSHIP_LABELS = { invited: 'Invited', joined: 'Joined', removed: 'Removed' };
const STATUS_LABELS = { assigned: 'Not started', in_progress: 'In progress', completed: 'Passed' };

const formatTimestamp = (timestampMs) => (timestampMs === null ? null : getDayId(timestampMs));

function formatCell(value) {
  if (typeof value !== 'string') return value ?? '';
  return `"${value.replace(FORMULA_START_PATTERN, "$1'").replaceAll('"', '""')}"`;
}

const listStudentCells = ({ displayName, status, removedBy, joinedAt }) => [
  displayName,
  removedBy === 'student' ? 'Left' : MEMBERSHIP_LABELS[status],
  formatTimestamp(joinedAt),
];

const listResultCells = (assignment) => [
  assignment.lessonTitle,
  formatTimestamp(assignment.createdAt),
  assignment.dueDate,
  STATUS_LABELS[assignment.status],
  assignment.isOverdue ? 'Yes' : 'No',
  assignment.bestScore,
  assignment.attempts,
  formatTimestamp(assignment.completedAt),
];

function listStudentRows({ student, assignments }) {
  const studentCells = listStudentCells(student);
  if (assignments.length === 0) return [[...studentCells, ...RESULT_HEADINGS.map(() => null)]];
  return [...assignments]
    .sort(compareAssignments)
    .map((assignment) => [...studentCells, ...listResultCells(assignment)]);
}

/** Returns RFC 4180 text with a row for each assignment, and one for each student who has none. */
export function formatRecordsCsv(dashboard) {
  const rows = Array.from(dashboard.summariesById.values())
    .sort((a, b) => compareStudentNames(a.student, b.student))
    .flatMap(listStudentRows);
  const lines = [[...STUDENT_HEADINGS, ...RESULT_HEADINGS], ...rows].map(
    (cells) => `${cells.map(formatCell).join(',')}\r\n`,
  );
  return BYTE_ORDER_MARK + lines.join('');
}

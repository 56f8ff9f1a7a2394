import { getLessonSummary } from '../../../lib/teaching/lessonCatalog';
import { LessonMark } from '../common/LessonMark';
import { RecordRow } from '../common/RecordRow';

/** A catalog `entry`, with what `assignmentText` says about its assignments or else its summary. */
export function LessonRow({ entry, assignmentText, ...rowProps }) {
  return (
    <RecordRow
      testID="lesson-row"
      leading={<LessonMark entry={entry} />}
      title={entry.title}
      detail={assignmentText || getLessonSummary(entry)}
      detailColor={assignmentText ? 'accentText' : undefined}
      {...rowProps}
    />
  );
}

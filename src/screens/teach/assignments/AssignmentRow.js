import { IconCircle } from '../../../components/ui/IconCircle';
import { describeAssignment } from '../../../lib/teaching/describeAssignments';
import { formatScore } from '../../../lib/teaching/results';
import { RecordRow } from '../common/RecordRow';
import { ScoreText } from '../common/ResultFigures';

export function AssignmentRow({ assignment, todayId, ...rowProps }) {
  const { text, color, icon, iconColor } = describeAssignment(assignment, todayId);
  const { bestScore } = assignment;
  return (
    <RecordRow
      testID="assignment-row"
      leading={<IconCircle name={icon} color={iconColor} />}
      detail={text}
      detailColor={color}
      trailing={bestScore !== null && <ScoreText score={bestScore} />}
      valueText={bestScore !== null && `best score ${formatScore(bestScore)}`}
      {...rowProps}
    />
  );
}

import { CardList } from '../../../components/ui/Card';
import { EmptyView } from '../../../components/ui/EmptyView';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Column } from '../../../components/ui/Stack';
import { isCompleted } from '../../../lib/teaching/results';
import { AssignmentRow } from './AssignmentRow';

/** Every one of `assignments`, the unfinished ones first. `rowProps` go to each AssignmentRow. */
export function AssignmentSections({ assignments, ...rowProps }) {
  if (assignments.length === 0) {
    return (
      <EmptyView
        icon="file-tray-outline"
        color="accentSecondaryText"
        title="Nothing to do yet"
        message="Lessons appear here as soon as they are assigned. Until then, carry on with the course."
      />
    );
  }
  const sections = [
    { label: 'To do', items: assignments.filter((assignment) => !isCompleted(assignment)) },
    { label: 'Done', items: assignments.filter(isCompleted) },
  ];
  return sections
    .filter(({ items }) => items.length > 0)
    .map(({ label, items }) => (
      <Column key={label} gap="sm">
        <SectionLabel label={label} value={String(items.length)} valueColor="textSecondary" />
        <CardList>
          {items.map((assignment) => (
            <AssignmentRow key={assignment.id} assignment={assignment} {...rowProps} />
          ))}
        </CardList>
      </Column>
    ));
}

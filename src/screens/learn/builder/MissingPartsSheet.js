import { BottomSheet } from '../../../components/ui/BottomSheet';
import { ListRow } from '../../../components/ui/ListRow';
import { Column } from '../../../components/ui/Stack';
import { formatCount } from '../../../lib/format';

/** Lists the `issues` of validateLesson. Each one opens the part that it is about. */
export function MissingPartsSheet({ issues, onSelect, ...sheetProps }) {
  return (
    <BottomSheet
      title={`${formatCount(issues.length, 'thing')} to finish`}
      subtitle="Tap one to go there."
      {...sheetProps}
    >
      <Column>
        {issues.map((issue, index) => (
          <ListRow
            key={index}
            icon="alert"
            iconColor="warning"
            title={issue.message}
            subtitle={issue.location}
            onPress={() => onSelect(issue)}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}

import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { useAppStore } from '../../../contexts/StoresContext';
import { formatNumber } from '../../../lib/format';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_INCREMENT = 25;

/** The files that the last sync skipped or repaired. */
export function ProblemList() {
  const problems = useAppStore('sync', (state) => state.problems);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (problems.length === 0) return null;
  return (
    <>
      <SectionLabel label="Skipped or repaired" value={formatNumber(problems.length)} />
      <CardList>
        {problems.slice(0, rowCount).map(({ fileName, message, isRepaired }, index) => (
          // File names are not unique on Google Drive.
          <ListRow
            key={index}
            icon={isRepaired ? 'build' : 'alert'}
            iconColor={isRepaired ? 'success' : 'warning'}
            title={fileName}
            subtitle={message}
          />
        ))}
      </CardList>
      {problems.length > rowCount && (
        <Button
          label="Show more"
          variant="plain"
          isCompact
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </>
  );
}

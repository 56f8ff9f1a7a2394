import { useMemo } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button, FLUSH_END } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Stack';
import { VirtualList } from '../../components/ui/VirtualList';
import { sizes, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { formatCount, joinDetails } from '../../lib/format';
import { LineTimingRow } from './LineTimingRow';

// A section is described by the first of these sources that any of its lines has.
const SOURCE_LABELS = {
  estimated: 'estimated',
  saved: 'set by you',
  inherited: 'follows an earlier section',
  written: 'from its bar lines',
};

const getItemKey = ({ section, lineIndex }) => `${section.sectionIndex}-${lineIndex}`;
const getItemType = ({ lineIndex }) => (lineIndex === undefined ? 'section' : 'line');

function SectionRow({ chart, section, onPress }) {
  const styles = useStyles(createStyles);
  const { name, barCount, playCount, lineIndexes } = section;
  const source = Object.keys(SOURCE_LABELS).find((key) =>
    lineIndexes.some((lineIndex) => chart.lines[lineIndex].timingSource === key),
  );
  return (
    <Row style={styles.section}>
      <Column isFlexible>
        <AppText role="heading" variant="bodyStrong" numberOfLines={1}>
          {playCount > 1 ? `${name} ×${playCount}` : name}
        </AppText>
        <AppText variant="caption" color={source === 'estimated' ? 'warning' : 'textSecondary'}>
          {joinDetails(formatCount(barCount, 'bar'), SOURCE_LABELS[source])}
        </AppText>
      </Column>
      <Button
        label="Set all"
        accessibilityLabel={`Set all lines of ${name}`}
        variant="plain"
        isCompact
        style={FLUSH_END}
        onPress={onPress}
      />
    </Row>
  );
}

/** The lines of `sections` (listTimedSections) below `header`. */
export function LineTimingList({ chart, sections, header, onPressSection, onChangeLine }) {
  const styles = useStyles(createStyles);
  const items = useMemo(
    () =>
      sections.flatMap((section) => [
        { section },
        ...section.lineIndexes.map((lineIndex) => ({ section, lineIndex })),
      ]),
    [sections],
  );

  function renderItem({ item: { section, lineIndex } }) {
    return (
      <Column style={styles.column}>
        {lineIndex === undefined ? (
          <SectionRow chart={chart} section={section} onPress={() => onPressSection(section)} />
        ) : (
          <LineTimingRow
            line={chart.lines[lineIndex]}
            isFirst={lineIndex === section.lineIndexes[0]}
            isLast={lineIndex === section.lineIndexes.at(-1)}
            onChange={(barCount) => onChangeLine(lineIndex, barCount)}
          />
        )}
      </Column>
    );
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={
        <Column gap="md" style={styles.column}>
          {header}
        </Column>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = ({ gutter }) => ({
  content: { paddingTop: spacingScale.xs, paddingBottom: spacingScale.md },
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  },
  section: { paddingTop: spacingScale.md, paddingBottom: spacingScale.sm },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { alphaSuffixes, radii, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { formatCount } from '../../../lib/format';
import { countSegmentLines, sliceSegments } from '../../../lib/sync/sliceSegments';
import { VERSIONS } from './versions';

const PAGE_SIZE = 20;
// One hunk can be a whole rewritten chart, which is too long to lay out as one text.
const LINE_PAGE_SIZE = 100;

const hasVisibleText = (segments) => segments?.some(({ text }) => text.trim() !== '');

function VersionLines({ version: { key, letter, color }, segments, isFlexible }) {
  const { colors } = useAppearance();
  const highlightStyle = { backgroundColor: colors[color], color: colors.background };
  return (
    <Row
      gap="md"
      isFlexible={isFlexible}
      align="baseline"
      style={[styles.lines, { backgroundColor: colors[color] + alphaSuffixes.tint }]}
    >
      <AppText variant="captionStrong" color={color}>
        {letter}
      </AppText>
      {hasVisibleText(segments) ? (
        <AppText variant="mono" selectable style={FLEXIBLE}>
          {segments.map(({ text, isChanged }, index) =>
            isChanged ? (
              <AppText key={index} testID={`changed-${key}`} variant="mono" style={highlightStyle}>
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      ) : (
        <AppText variant="caption" color="textSecondary" style={FLEXIBLE}>
          {segments ? 'Blank line' : 'Not in this version'}
        </AppText>
      )}
    </Row>
  );
}

function HunkCard({ hunk }) {
  const [lineCount, setLineCount] = useState(LINE_PAGE_SIZE);
  const { isTablet } = useAppearance();
  const VersionStack = isTablet ? Row : Column;
  const hasMoreLines = VERSIONS.some(
    ({ key }) => hunk[key] && countSegmentLines(hunk[key]) > lineCount,
  );
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        Line {hunk.lineNumber}
      </AppText>
      <VersionStack gap="xs" align="stretch">
        {VERSIONS.map((version) => (
          <VersionLines
            key={version.key}
            version={version}
            segments={hunk[version.key] && sliceSegments(hunk[version.key], lineCount)}
            isFlexible={isTablet}
          />
        ))}
      </VersionStack>
      {hasMoreLines && (
        <Button
          label="Show more lines"
          variant="plain"
          isCompact
          onPress={() => setLineCount(lineCount + LINE_PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

/** `hunks` come from compareVersions. */
export function ChartDifferences({ hunks }) {
  const [hunkCount, setHunkCount] = useState(PAGE_SIZE);
  return (
    <>
      <SectionLabel
        label="Words and chords"
        value={hunks.length === 0 ? 'The same in both' : formatCount(hunks.length, 'difference')}
      />
      {hunks.slice(0, hunkCount).map((hunk) => (
        <HunkCard key={hunk.lineNumber} hunk={hunk} />
      ))}
      {hunks.length > hunkCount && (
        <Button
          label="Show more"
          variant="plain"
          isCompact
          onPress={() => setHunkCount(hunkCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacingScale.md, gap: spacingScale.sm },
  lines: {
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
    borderRadius: radii.badge,
  },
});

import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Column, Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { FIGURE_COLUMN_WIDTH } from '../common/ResultFigures';

/** Labels the columns of StudentRow. */
export function RosterHeading() {
  return (
    <Row gap="md" align="flex-end" style={styles.heading}>
      <Column isFlexible>
        <SectionLabel label="Students" />
      </Column>
      {['Done', 'Score'].map((label) => (
        <AppText
          key={label}
          aria-hidden
          variant="overline"
          color="textMuted"
          align="center"
          allowFontScaling={false}
          style={styles.columnLabel}
        >
          {label}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: spacingScale.md },
  columnLabel: { width: FIGURE_COLUMN_WIDTH, letterSpacing: 0.6 },
});

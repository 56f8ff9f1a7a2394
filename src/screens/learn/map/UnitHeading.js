import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Row } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { getUnitColor } from '../common/unitColors';

export const UnitHeading = memo(function UnitHeading({ unit, doneCount, lessonCount }) {
  const styles = useStyles(createStyles);
  return (
    <Row gap="md" style={styles.row}>
      <AppText
        role="heading"
        variant="overline"
        color={getUnitColor(unit.number)}
        style={styles.title}
      >
        {`Unit ${unit.number} · ${unit.subject}`}
      </AppText>
      <View style={styles.rule} />
      <AppText
        aria-label={`${doneCount} of ${lessonCount} lessons done`}
        variant="captionStrong"
        color={doneCount === lessonCount ? 'success' : 'textSecondary'}
        isTabular
      >
        {`${doneCount}/${lessonCount}`}
      </AppText>
    </Row>
  );
});

const createStyles = ({ colors }) => ({
  row: { paddingTop: spacingScale.lg, paddingBottom: spacingScale.xs },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: sizes.outline, backgroundColor: colors.outline },
});

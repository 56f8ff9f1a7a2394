import { StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { AppText } from './AppText';
import { Row } from './Stack';

/** The small capital label above a group, with an optional `value` at the right. */
export function SectionLabel({ label, value, valueColor = 'text' }) {
  return (
    <Row justify="space-between" style={styles.row}>
      <AppText role="heading" variant="overline" color="textMuted">
        {label}
      </AppText>
      {value && (
        <AppText variant="captionStrong" color={valueColor} isTabular>
          {value}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: spacingScale.md, paddingTop: spacingScale.sm },
});

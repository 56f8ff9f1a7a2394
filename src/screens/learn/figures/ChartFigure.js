import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';

const BAR_LINE_WIDTH = 2;
// Keeps two chords in one bar from reading as one symbol.
const EN_SPACE = '\u2002';

export function ChartFigure({ figure }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      {figure.rows.map(({ label, bars, lyrics }, rowIndex) => (
        <Column key={rowIndex} gap="xs">
          {label ? (
            <AppText variant="overline" color="violet">
              {label}
            </AppText>
          ) : null}
          <Row align="stretch" style={styles.row}>
            {bars.map((bar, barIndex) => (
              <Column key={barIndex} accessible isFlexible style={styles.bar}>
                <AppText variant="button" color="accentText">
                  {bar.replaceAll(' ', EN_SPACE)}
                </AppText>
                {lyrics && <AppText variant="caption">{lyrics[barIndex]}</AppText>}
              </Column>
            ))}
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { padding: spacingScale.md },
  row: { borderRightWidth: BAR_LINE_WIDTH, borderColor: colors.textMuted },
  bar: {
    minHeight: sizes.iconCircle,
    justifyContent: 'center',
    paddingLeft: spacingScale.sm,
    borderLeftWidth: BAR_LINE_WIDTH,
    borderColor: colors.textMuted,
  },
});

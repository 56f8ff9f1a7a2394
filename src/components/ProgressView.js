import { StyleSheet } from 'react-native';
import { formatPercent } from '../lib/format';
import { AppText } from './ui/AppText';
import { Button } from './ui/Button';
import { IconCircle } from './ui/IconCircle';
import { ScreenBody, ScreenFooter } from './ui/Screen';
import { SegmentedProgress } from './ui/SegmentedProgress';
import { Column } from './ui/Stack';

const PERCENT = 100;
const MAX_PANEL_WIDTH = 300;

/** The body and footer of a screen while a long task runs. `ratio` is the completed share, from 0 to 1. */
export function ProgressView({
  icon,
  title,
  accessibilityLabel = title,
  message = 'Stay on this screen until it is done.',
  ratio,
  onCancel,
}) {
  return (
    <>
      <ScreenBody>
        <Column gap="lg" style={styles.panel}>
          <Column align="center" gap="sm">
            <IconCircle name={icon} isLarge />
            <AppText variant="hero" isTabular>
              {formatPercent(ratio)}
            </AppText>
          </Column>
          <SegmentedProgress
            accessibilityLabel={accessibilityLabel}
            value={Math.round(ratio * PERCENT)}
            total={PERCENT}
          />
          <Column gap="xs">
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center" isTabular>
              {message}
            </AppText>
          </Column>
        </Column>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Cancel" variant="raised" onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
  },
});

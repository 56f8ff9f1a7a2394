import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconCircle } from '../../components/ui/IconCircle';
import { ScreenBody, ScreenFooter } from '../../components/ui/Screen';
import { SegmentedProgress } from '../../components/ui/SegmentedProgress';
import { Column } from '../../components/ui/Stack';
import { formatPercent } from '../../lib/format';

const PANEL_WIDTH = 280;

/** The body and footer of a screen while its job (useJob) runs. */
export function JobProgress({ icon, title, progress, onCancel }) {
  return (
    <>
      <ScreenBody>
        <Column gap="lg" style={styles.panel}>
          <Column align="center" gap="sm">
            <IconCircle name={icon} isLarge />
            <AppText variant="hero" isTabular>
              {formatPercent(progress)}
            </AppText>
          </Column>
          <SegmentedProgress
            accessibilityLabel={title}
            value={Math.round(progress * 100)}
            total={100}
          />
          <Column gap="xs">
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              Stay on this screen until it is done.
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
  panel: { flexGrow: 1, justifyContent: 'center', alignSelf: 'center', width: PANEL_WIDTH },
});

import { Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { useGig } from './GigContext';
import { GigIconButton } from './GigIconButton';
import { SectionButtons } from './SectionButtons';

function SheetButton(buttonProps) {
  const { isLocked } = useGig();
  return <GigIconButton isDisabled={isLocked} {...buttonProps} />;
}

/** A button for each section, the song search and the display settings. */
export function QuickActions({ onOpenSheet }) {
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.row}>
      <SectionButtons />
      <SheetButton
        icon="search"
        accessibilityLabel="Find a song"
        onPress={() => onOpenSheet('songs')}
      />
      <SheetButton
        icon="options-outline"
        accessibilityLabel="Stage display"
        onPress={() => onOpenSheet('settings')}
      />
    </Row>
  );
}

const createStyles = ({ isTablet }) => ({
  row: { gap: isTablet ? spacingScale.xl : 0, paddingRight: isTablet ? spacingScale.sm : 0 },
});

import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Icon } from '../../../../components/ui/Icon';
import { sizes, spacingScale } from '../../../../constants/tokens';
import { Tile } from '../../common/Tile';

const MAX_LARGE_LABEL_LENGTH = 8;
const STATES = {
  idle: {},
  selected: { tint: 'accentText' },
  correct: { tint: 'success', icon: 'checkmark-circle', spokenSuffix: ', right answer' },
  missed: {
    tint: 'success',
    icon: 'checkmark-circle-outline',
    spokenSuffix: ', right answer, not chosen',
  },
  wrong: { tint: 'error', icon: 'close-circle', spokenSuffix: ', wrong answer' },
};

/** An answer option. `state` is a key of STATES. Without `onPress` it is locked. */
export function OptionTile({
  label,
  accessibilityLabel = label,
  state = 'idle',
  isLarge = label.length <= MAX_LARGE_LABEL_LENGTH,
  style,
  ...tileProps
}) {
  const { tint, icon, spokenSuffix = '' } = STATES[state];
  return (
    <Tile
      tint={tint}
      accessibilityLabel={accessibilityLabel + spokenSuffix}
      style={[styles.tile, state === 'missed' && styles.missed, style]}
      {...tileProps}
    >
      <AppText
        variant={isLarge ? 'heading' : 'bodyStrong'}
        color={tint}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {icon && <Icon name={icon} color={tint} />}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    gap: spacingScale.xs,
    minWidth: sizes.row,
    minHeight: sizes.row,
    maxWidth: '100%',
  },
  missed: { borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});

import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Icon } from '../../../../components/ui/Icon';
import { radii, spacingScale } from '../../../../constants/tokens';
import { useStyles } from '../../../../hooks/useStyles';
import { Tile } from '../../common/Tile';
import { useOptionHeight } from './useOptionHeight';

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

/** An answer option in a TileGrid. `state` is a key of STATES. Without `onPress` it is locked. */
export function OptionTile({
  label,
  accessibilityLabel = label,
  state = 'idle',
  isLarge,
  ...tileProps
}) {
  const styles = useStyles(createStyles);
  const minHeight = useOptionHeight(isLarge);
  const { tint, icon, spokenSuffix = '' } = STATES[state];
  return (
    <Tile
      tint={tint}
      accessibilityLabel={accessibilityLabel + spokenSuffix}
      style={[styles.tile, { minHeight }, state === 'missed' && styles.missed]}
      {...tileProps}
    >
      <AppText variant={isLarge ? 'heading' : 'bodyStrong'} color={tint} align="center">
        {label}
      </AppText>
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} color={tint} />
        </View>
      )}
    </Tile>
  );
}

const createStyles = ({ colors }) => ({
  tile: { flexGrow: 1, paddingHorizontal: spacingScale.xs },
  missed: { borderStyle: 'dashed' },
  badge: {
    position: 'absolute',
    top: -spacingScale.xs,
    right: -spacingScale.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});

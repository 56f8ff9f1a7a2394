import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { Touchable } from './Touchable';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** A surface with an outline. With `onPress` the whole card is a control and needs a label. */
export function Card({ isSelected = false, accessibilityLabel, onPress, style, ...viewProps }) {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, styles.padded, isSelected && styles.selected, style];
  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={cardStyle}
      {...viewProps}
    />
  );
}

/** The gradient card. A screen has at most one, at the top. */
export function FeaturedCard({ style, children }) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  return (
    <LinearGradient
      colors={[colors.featured, colors.surface]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.featured, styles.padded, style]}
    >
      {children}
    </LinearGradient>
  );
}

/** A card of rows with dividers between them. */
export function CardList({ children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, styles.list]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles(createStyles).divider} />;
}

const createStyles = ({ colors }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacingScale.lg, gap: spacingScale.md },
  list: { paddingHorizontal: spacingScale.lg, paddingVertical: spacingScale.xs },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
  featured: {
    borderRadius: radii.sheet,
    borderWidth: sizes.outline,
    borderColor: colors.featuredOutline,
    overflow: 'hidden',
  },
  divider: { height: sizes.outline, backgroundColor: colors.outline },
});

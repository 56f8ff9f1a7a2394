import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fontFamilies, textStyles } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';

const ACCIDENTAL_PATTERN = /([♭♯])/;
const MAX_FONT_SCALE = 1.6;

/** Wraps each ♭ and ♯ among `children` in the font that has those glyphs. */
export function renderAccidentals(children) {
  return Children.map(children, (child) => {
    if (typeof child !== 'string' || !ACCIDENTAL_PATTERN.test(child)) return child;
    return child.split(ACCIDENTAL_PATTERN).map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <Text key={index} style={styles.accidental}>
          {part}
        </Text>
      ),
    );
  });
}

/** `variant` is a key of textStyles, and `color` a key of a colour scheme. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  children,
  ...textProps
}) {
  const { colors } = useAppearance();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    >
      {renderAccidentals(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  accidental: { fontFamily: fontFamilies.accidental },
  tabular: { fontVariant: ['tabular-nums'] },
});

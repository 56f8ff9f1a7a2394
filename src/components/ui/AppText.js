import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fontFamilies, maxFontScales, textStyles } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const ACCIDENTAL_PATTERN = /([♭♯])/;
const HEADLINE_VARIANTS = ['largeTitle', 'display', 'hero', 'giant'];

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

// React Native's Text ignores aria-live, unlike its View.
function LiveText({ text, ...textProps }) {
  useAnnouncement(text, { includesInitialText: textProps.role === 'alert' });
  return <Text accessibilityLiveRegion="polite" {...textProps} />;
}

/**
 * `variant` is a key of textStyles, and `color` a key of a colour scheme. With `aria-live`, screen
 * readers read the text when it changes; its children must then be strings or numbers.
 */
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
  const styledProps = {
    maxFontSizeMultiplier: maxFontScales[HEADLINE_VARIANTS.includes(variant) ? 'compact' : 'body'],
    style: [
      textStyles[variant],
      { color: colors[color], textAlign: align },
      isTabular && styles.tabular,
      style,
    ],
    children: renderAccidentals(children),
    ...textProps,
  };
  if (!textProps['aria-live']) return <Text {...styledProps} />;
  return <LiveText text={Children.toArray(children).join('')} {...styledProps} />;
}

const styles = StyleSheet.create({
  accidental: { fontFamily: fontFamilies.accidental },
  tabular: { fontVariant: ['tabular-nums'] },
});

import { useState } from 'react';
import { TextInput } from 'react-native';
import { maxFontScales, radii, sizes, spacingScale, textStyles } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, FLEXIBLE, Row } from './Stack';

// Automatic corrections would turn chord symbols into words.
const SOURCE_INPUT_PROPS = {
  multiline: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

/**
 * A labelled text input with its `error` beneath it. `isSource` makes it a monospaced editor that
 * fills its parent, and `isMultiline` a paragraph. `isLabelHidden` keeps the label for screen readers only.
 */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  error,
  isSource = false,
  isMultiline = false,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useAppearance();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="xs" isFlexible={isSource} style={style}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <Row
        align={isSource ? 'stretch' : 'center'}
        style={[
          styles.frame,
          isSource && FLEXIBLE,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" style={styles.icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          maxFontSizeMultiplier={maxFontScales.body}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          multiline={isMultiline}
          style={[
            styles.input,
            isSource ? styles.source : styles.singleLine,
            isMultiline && styles.paragraph,
          ]}
          {...(isSource && SOURCE_INPUT_PROPS)}
          {...inputProps}
        />
        {trailing}
      </Row>
      {error && (
        <AppText role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </AppText>
      )}
    </Column>
  );
}

const createStyles = ({ colors }) => ({
  frame: {
    borderRadius: radii.field,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: spacingScale.md, marginRight: -spacingScale.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacingScale.md,
    color: colors.text,
  },
  // A lineHeight misaligns the text of a single-line input on iOS.
  singleLine: { fontFamily: textStyles.body.fontFamily, fontSize: textStyles.body.fontSize },
  paragraph: {
    minHeight: 3 * sizes.touchTarget,
    paddingVertical: spacingScale.md,
    textAlignVertical: 'top',
  },
  source: { ...textStyles.mono, paddingVertical: spacingScale.md, textAlignVertical: 'top' },
});

import { AppText } from '../../../components/ui/AppText';
import { Column } from '../../../components/ui/Stack';

const EMPHASIS_PATTERN = /\*\*(.+?)\*\*/;
const PARAGRAPH_BREAK_PATTERN = /\n\s*\n/;

export const removeEmphasis = (text) => text.split(EMPHASIS_PATTERN).join('');

/** One paragraph in which `**text**` is set in `emphasisVariant` and `emphasisColor`. */
export function EmphasizedText({
  text,
  emphasisVariant = 'bodyStrong',
  emphasisColor = 'text',
  ...textProps
}) {
  return (
    <AppText color="textSecondary" {...textProps}>
      {text.split(EMPHASIS_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText key={index} variant={emphasisVariant} color={emphasisColor}>
            {part}
          </AppText>
        ),
      )}
    </AppText>
  );
}

/** Lesson text, whose paragraphs are separated by blank lines. */
export function RichText({ text }) {
  return (
    <Column gap="md">
      {text.split(PARAGRAPH_BREAK_PATTERN).map((paragraph, index) => (
        <EmphasizedText key={index} text={paragraph} />
      ))}
    </Column>
  );
}

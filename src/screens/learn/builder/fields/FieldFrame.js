import { AppText } from '../../../../components/ui/AppText';
import { Column } from '../../../../components/ui/Stack';

export function FieldFrame({ label, hint, errorMessage, children }) {
  return (
    <Column gap="xs">
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      {children}
      {errorMessage && (
        <AppText role="alert" aria-live="polite" variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
      {hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

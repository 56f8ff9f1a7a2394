import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';

/** A page or exercise in the builder's list. An action whose handler is null is disabled. */
export function ItemCard({
  label,
  title,
  isOpen,
  hasError,
  onToggle,
  onMoveUp,
  onMoveDown,
  onDuplicate,
  onRemove,
  onLayout,
  children,
}) {
  const actions = [
    { icon: 'arrow-up', accessibilityLabel: `Move ${label} up`, onPress: onMoveUp },
    { icon: 'arrow-down', accessibilityLabel: `Move ${label} down`, onPress: onMoveDown },
    { icon: 'copy-outline', accessibilityLabel: `Duplicate ${label}`, onPress: onDuplicate },
    {
      icon: 'trash-outline',
      accessibilityLabel: `Remove ${label}`,
      onPress: onRemove,
      variant: 'destructive',
    },
  ];
  const trailing = (
    <Row gap="sm">
      {hasError && <Icon name="alert-circle" color="error" />}
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textMuted" />
    </Row>
  );
  return (
    <Card
      onLayout={onLayout}
      isSelected={isOpen && !children}
      style={[styles.card, isOpen && styles.open]}
    >
      <ListRow
        title={title}
        subtitle={hasError ? `${label} · not finished` : label}
        accessibilityLabel={`${label}: ${title}`}
        aria-expanded={isOpen}
        trailing={trailing}
        onPress={onToggle}
      />
      {children}
      {isOpen && (
        <Row gap="sm" justify="flex-end">
          {actions.map(({ accessibilityLabel, ...action }) => (
            <IconButton
              key={action.icon}
              accessibilityLabel={accessibilityLabel}
              variant="raised"
              isDisabled={!action.onPress}
              {...action}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacingScale.md, paddingTop: 0, paddingBottom: 0 },
  open: { paddingBottom: spacingScale.md },
});

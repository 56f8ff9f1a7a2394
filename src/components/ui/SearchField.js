import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ label, value, onChangeText, style }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      accessibilityLabel="Clear search"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      trailing={value ? clearButton : null}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={style}
    />
  );
}

import { Button } from '../../../../components/ui/Button';
import { IconButton } from '../../../../components/ui/IconButton';
import { Column } from '../../../../components/ui/Stack';
import { TextField } from '../../../../components/ui/TextField';

export function TextListControl({
  itemLabel,
  value: texts,
  onChange,
  minCount,
  maxCount,
  maxLength,
  error,
}) {
  function renderItem(text, index) {
    const label = `${itemLabel} ${index + 1}`;
    const removeButton = (
      <IconButton
        icon="close"
        accessibilityLabel={`Remove ${label}`}
        onPress={() => onChange(texts.filter((_, textIndex) => textIndex !== index))}
      />
    );
    return (
      <TextField
        key={index}
        label={label}
        isLabelHidden
        placeholder={label}
        value={text}
        maxLength={maxLength}
        error={error?.[index]?.message}
        trailing={texts.length > minCount && removeButton}
        onChangeText={(nextText) =>
          onChange(texts.map((item, textIndex) => (textIndex === index ? nextText : item)))
        }
      />
    );
  }

  return (
    <Column gap="sm">
      {texts.map(renderItem)}
      {texts.length < maxCount && (
        <Button
          label={`Add ${itemLabel.toLowerCase()}`}
          icon="add"
          variant="raised"
          isCompact
          onPress={() => onChange([...texts, ''])}
        />
      )}
    </Column>
  );
}

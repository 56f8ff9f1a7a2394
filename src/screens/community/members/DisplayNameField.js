import { FormTextField } from '../../../components/ui/FormTextField';

export function DisplayNameField(fieldProps) {
  return (
    <FormTextField
      name="displayName"
      label="Display name"
      placeholder="A first name or a stage name"
      autoCapitalize="words"
      autoComplete="nickname"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

import { FormTextField } from '../../../components/ui/FormTextField';

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="E-mail address"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

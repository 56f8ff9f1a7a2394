import { FormTextField } from '../../../components/ui/FormTextField';

export function NameField(fieldProps) {
  return (
    <FormTextField autoCapitalize="words" autoCorrect={false} autoComplete="off" {...fieldProps} />
  );
}

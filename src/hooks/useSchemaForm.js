import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A react-hook-form form of FormTextFields that the zod `schema` validates on submit. */
export const useSchemaForm = (schema, defaultValues) =>
  useForm({ defaultValues, resolver: zodResolver(schema), shouldFocusError: false });

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

export const useAccountForm = (schema, defaultValues) =>
  useForm({ defaultValues, resolver: zodResolver(schema), shouldFocusError: false });

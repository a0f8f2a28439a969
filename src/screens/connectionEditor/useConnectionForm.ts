import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Connection } from '@/domain/connection';
import {
  type ConnectionFields,
  type ConnectionFormValues,
  parseConnectionForm,
} from '@/domain/connectionForm';
import { formatServerAddress, type ServerAddress } from '@/domain/serverAddress';

export type ConnectionForm = UseFormReturn<ConnectionFormValues, unknown, ConnectionFields>;

interface ConnectionFormOptions {
  original: Connection | null;
  initialAddress: ServerAddress | undefined;
  canKeepPassword: boolean;
}

/** A field error's `type` is a FormProblem. */
export function useConnectionForm({
  original,
  initialAddress,
  canKeepPassword,
}: ConnectionFormOptions): ConnectionForm {
  return useForm<ConnectionFormValues, unknown, ConnectionFields>({
    defaultValues: {
      label: original?.label ?? '',
      address: initialAddress ? formatServerAddress(initialAddress) : '',
      username: original?.username ?? '',
      password: '',
    },
    resolver(values) {
      const result = parseConnectionForm(values, canKeepPassword ? original : null);
      if (result.ok) return { values: result.fields, errors: {} };
      const errors = Object.entries(result.problems).map(([name, type]) => [name, { type }]);
      return { values: {}, errors: Object.fromEntries(errors) };
    },
  });
}

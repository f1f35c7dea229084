import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '../../components/common';
import { useShelterField } from './useShelterForm';

interface ShelterTextFieldProps extends ComponentProps<typeof TextField> {
  name: 'name' | 'tags' | 'description' | 'address' | 'phone' | 'capacity';
}

export function ShelterTextField({ name, ...props }: ShelterTextFieldProps): ReactNode {
  const { ref, value, error, onChange, onBlur } = useShelterField(name);
  return (
    <TextField
      ref={ref}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}

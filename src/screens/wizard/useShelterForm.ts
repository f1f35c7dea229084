import { zodResolver } from '@hookform/resolvers/zod';
import {
  useController,
  useForm,
  type ControllerRenderProps,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  SHELTER_LIMITS,
  shelterFormSchema,
  type ShelterFields,
  type ShelterFormError,
  type ShelterFormValues,
} from '../../domain/shelterForm';

export type ShelterForm = UseFormReturn<ShelterFormValues, unknown, ShelterFields>;

export function useShelterForm(defaultValues: ShelterFormValues): ShelterForm {
  return useForm({ defaultValues, mode: 'onTouched', resolver: zodResolver(shelterFormSchema) });
}

/** Binds a control to a field of the enclosing form, and translates the field's error. */
export function useShelterField<Name extends keyof ShelterFormValues>(
  name: Name,
): ControllerRenderProps<ShelterFormValues, Name> & { error: string | undefined } {
  const { t } = useTranslation('community');
  const { field, fieldState } = useController<ShelterFormValues, Name>({ name });
  const errorKey = fieldState.error?.message as ShelterFormError | undefined;
  return { ...field, error: errorKey && t(`validation.${errorKey}`, SHELTER_LIMITS) };
}

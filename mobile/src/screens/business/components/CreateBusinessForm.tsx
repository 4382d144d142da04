import { getCalendars, getLocales } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormError } from '@/components/form/FormError';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useZodForm } from '@/components/form/useZodForm';
import { useCreateBusiness } from '@/services/businessService';
import type { Schemas } from '@/types/models';
import { showSuccess } from '@/utils/feedback';
import { BUSINESS_FIELDS_BY_ERROR_CODE, businessSchema, convertToSlug } from '../businessForm';
import { BusinessFields } from './BusinessFields';

function findOptionId(options: Schemas['NamedOptionDto'][], id: string | null): string | undefined {
  return options.find((option) => option.id === id)?.id;
}

export function CreateBusinessForm({
  options,
}: {
  options: Schemas['BusinessOptionsDto'];
}): ReactElement {
  const createBusiness = useCreateBusiness();
  const [isSlugEdited, setIsSlugEdited] = useState(false);
  const form = useZodForm({
    schema: businessSchema,
    defaultValues: {
      name: '',
      homeWaters: '',
      slug: '',
      timeZone: findOptionId(options.timeZones, getCalendars()[0].timeZone) ?? '',
      currency: findOptionId(options.currencies, getLocales()[0].currencyCode) ?? 'USD',
    },
    onSubmit: async (values) => {
      await createBusiness.mutateAsync(values);
      showSuccess('Business created');
    },
    fieldsByErrorCode: BUSINESS_FIELDS_BY_ERROR_CODE,
  });

  function suggestSlug(name: string): void {
    if (isSlugEdited) return;
    form.setValue('slug', convertToSlug(name), {
      shouldValidate: form.getFieldState('slug').invalid,
    });
  }

  return (
    <>
      <DiscardGuard form={form} />
      <BusinessFields
        control={form.control}
        options={options}
        onChangeName={suggestSlug}
        onChangeSlug={() => setIsSlugEdited(true)}
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Create business" className="mt-2" />
    </>
  );
}

import { getCalendars, getLocales } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { FormError } from '@/components/form/FormError';
import { SearchSelectField } from '@/components/form/SearchSelectField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useCreateBusiness } from '@/services/businessService';
import type { Schemas } from '@/types/models';
import { businessSchema, convertToSlug, toCurrencyOption, toTimeZoneOption } from '../businessForm';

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
    onSubmit: createBusiness.mutateAsync,
    fieldsByErrorCode: { SLUG_TAKEN: 'slug', UNKNOWN_TIME_ZONE: 'timeZone' },
  });

  function suggestSlug(name: string): void {
    if (isSlugEdited) return;
    form.setValue('slug', convertToSlug(name), {
      shouldValidate: form.getFieldState('slug').invalid,
    });
  }

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Business name"
        icon="boat-outline"
        autoCapitalize="words"
        autoComplete="organization"
        onChangeText={suggestSlug}
      />
      <TextField
        control={form.control}
        name="homeWaters"
        label="Home waters"
        icon="location-outline"
        placeholder="Bay, lake or river"
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="slug"
        label="Website address"
        icon="globe-outline"
        hint="The last part of your website’s link"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={() => setIsSlugEdited(true)}
      />
      <SearchSelectField
        control={form.control}
        name="timeZone"
        label="Time zone"
        icon="time-outline"
        options={options.timeZones.map(toTimeZoneOption)}
      />
      <SearchSelectField
        control={form.control}
        name="currency"
        label="Currency"
        icon="cash-outline"
        options={options.currencies.map(toCurrencyOption)}
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Create business" className="mt-2" />
    </>
  );
}

import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import { SearchSelectField } from '@/components/form/SearchSelectField';
import { TextField } from '@/components/form/TextField';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { Schemas } from '@/types/models';
import { type BusinessValues, toCurrencyOption, toTimeZoneOption } from '../businessForm';

interface BusinessFieldsProps {
  control: Control<BusinessValues, unknown, BusinessValues>;
  options: Schemas['BusinessOptionsDto'];
  /** Shown as read-only, instead of the currency field. */
  fixedCurrency?: string;
  onChangeName?: (name: string) => void;
  onChangeSlug?: () => void;
}

export function BusinessFields({
  control,
  options,
  fixedCurrency,
  onChangeName,
  onChangeSlug,
}: BusinessFieldsProps): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Business name"
        icon="boat-outline"
        autoCapitalize="words"
        autoComplete="organization"
        onChangeText={onChangeName}
      />
      <TextField
        control={control}
        name="homeWaters"
        label="Home waters"
        icon="location-outline"
        placeholder="Bay, lake or river"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="slug"
        label="Website address"
        icon="globe-outline"
        hint="The last part of your website’s link"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={onChangeSlug}
      />
      <SearchSelectField
        control={control}
        name="timeZone"
        label="Time zone"
        icon="time-outline"
        options={options.timeZones.map(toTimeZoneOption)}
      />
      {fixedCurrency ? (
        <Field label="Currency">
          <ListCard>
            <ListRow
              title={fixedCurrency}
              subtitle="Fixed since your first booking"
              leading={<IconWell icon="lock-closed-outline" />}
            />
          </ListCard>
        </Field>
      ) : (
        <SearchSelectField
          control={control}
          name="currency"
          label="Currency"
          icon="cash-outline"
          hint="You can change this until your first booking"
          options={options.currencies.map(toCurrencyOption)}
        />
      )}
    </>
  );
}

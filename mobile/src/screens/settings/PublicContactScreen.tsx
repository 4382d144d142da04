import type { ReactElement } from 'react';
import { z } from 'zod/v3';
import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/form/FormScreen';
import { EMAIL_INPUT_PROPS, PHONE_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useBusiness } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/types';
import { useUpdateBusiness } from '@/services/businessService';
import { showSuccess } from '@/utils/feedback';
import { createTextSchema, optionalEmailSchema } from '@/utils/fieldSchemas';

const schema = z.object({
  contactPhone: createTextSchema(40),
  contactEmail: optionalEmailSchema,
});

export function PublicContactScreen({ navigation }: ScreenProps<'PublicContact'>): ReactElement {
  const business = useBusiness();
  const updateBusiness = useUpdateBusiness();
  const form = useZodForm({
    schema,
    defaultValues: {
      contactPhone: business.contactPhone ?? '',
      contactEmail: business.contactEmail ?? '',
    },
    onSubmit: async (values) => {
      await updateBusiness.mutateAsync(values);
      showSuccess('Contact details saved');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title="Public contact" submitLabel="Save contact details">
      <Banner
        tone="info"
        icon="eye"
        title="Guests see these"
        message="They appear on your website and booking pages. Leave one blank to hide it."
      />
      <TextField
        control={form.control}
        name="contactPhone"
        label="Phone"
        autoComplete="tel"
        {...PHONE_INPUT_PROPS}
      />
      <TextField
        control={form.control}
        name="contactEmail"
        label="Email"
        autoComplete="email"
        {...EMAIL_INPUT_PROPS}
      />
    </FormScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { QueryScreen } from '@/components/query/QueryScreen';
import { useBusiness } from '@/hooks/useAccount';
import { BUSINESS_FIELDS_BY_ERROR_CODE, businessSchema } from '@/screens/business/businessForm';
import { BusinessFields } from '@/screens/business/components/BusinessFields';
import { useBusinessOptions, useUpdateBusiness } from '@/services/businessService';
import { requestConfirmation } from '@/stores/confirmationStore';
import type { Schemas } from '@/types/models';
import { showSuccess } from '@/utils/feedback';
import { type ChangeEffect, listChangeEffects } from './listChangeEffects';

const TITLE = 'Business details';

/** Asks about one effect at a time, and stops at the first refusal. */
async function confirmEffects(effects: ChangeEffect[]): Promise<boolean> {
  for (const { subject, message } of effects) {
    const isConfirmed = await requestConfirmation({
      title: `Change the ${subject}?`,
      message,
      confirmLabel: `Change ${subject}`,
      cancelLabel: 'Keep editing',
      isDestructive: false,
    });
    if (!isConfirmed) return false;
  }
  return true;
}

function BusinessDetailsEditor({
  options,
}: {
  options: Schemas['BusinessOptionsDto'];
}): ReactElement {
  const navigation = useNavigation();
  const business = useBusiness();
  const { name, homeWaters, slug, timeZone, currency, isCurrencyFixed } = business;
  const updateBusiness = useUpdateBusiness();
  const form = useZodForm({
    schema: businessSchema,
    defaultValues: { name, homeWaters, slug, timeZone, currency },
    onSubmit: async (values) => {
      const isConfirmed = await confirmEffects(listChangeEffects(business, values));
      if (!isConfirmed) return;
      await updateBusiness.mutateAsync(values);
      showSuccess('Business details saved');
      navigation.goBack();
    },
    fieldsByErrorCode: BUSINESS_FIELDS_BY_ERROR_CODE,
  });
  return (
    <FormScreen form={form} title={TITLE} submitLabel="Save details">
      <BusinessFields
        control={form.control}
        options={options}
        fixedCurrency={isCurrencyFixed ? currency : undefined}
      />
    </FormScreen>
  );
}

export function BusinessDetailsScreen(): ReactElement {
  const optionsQuery = useBusinessOptions();
  return (
    <QueryScreen kind="editor" title={TITLE} query={optionsQuery} subject="this form">
      {(options) => <BusinessDetailsEditor options={options} />}
    </QueryScreen>
  );
}

import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/types';
import { DISPLAY_NAME_PROPS, profileSchema } from '@/screens/auth/accountFields';
import { useUpdateProfile } from '@/services/accountSettingsService';
import { showSuccess } from '@/utils/feedback';

export function ProfileEditorScreen({ navigation }: ScreenProps<'ProfileEditor'>): ReactElement {
  const { displayName } = useAccount().user;
  const updateProfile = useUpdateProfile();
  const form = useZodForm({
    schema: profileSchema,
    defaultValues: { displayName },
    onSubmit: async (values) => {
      await updateProfile.mutateAsync(values);
      showSuccess('Name saved');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title="Change name" submitLabel="Save name">
      <TextField
        control={form.control}

        hint="Your team and your guests see this name"

        onSubmitEditing={form.submitForm}
        {...DISPLAY_NAME_PROPS}
      />
    </FormScreen>
  );
}

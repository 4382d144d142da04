import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/navigation/types';
import { CURRENT_PASSWORD_PROPS, currentPasswordSchema } from '@/screens/auth/accountFields';
import { useChangePassword } from '@/services/accountSettingsService';
import { showSuccess } from '@/utils/feedback';
import { newPasswordSchema } from '@/utils/fieldSchemas';

const schema = currentPasswordSchema.extend({ newPassword: newPasswordSchema });

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const changePassword = useChangePassword();
  const form = useZodForm({
    schema,
    defaultValues: { password: '', newPassword: '' },
    onSubmit: async (values) => {
      await changePassword.mutateAsync(values);
      showSuccess('Password changed');
      navigation.goBack();
    },
    fieldsByErrorCode: { WRONG_PASSWORD: 'password' },
  });
  return (
    <FormScreen form={form} title="Change password" submitLabel="Save password">
      <PasswordField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
        {...CURRENT_PASSWORD_PROPS}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint="At least 8 characters. Your other devices will be signed out."
        autoComplete="new-password"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}

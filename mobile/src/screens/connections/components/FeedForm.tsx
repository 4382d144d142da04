import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { z } from 'zod/v3';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { LinkButton } from '@/components/LinkButton';
import type { CalendarSource } from '@/services/calendarSourceService';
import { showSuccess } from '@/utils/feedback';
import { createTextSchema } from '@/utils/fieldSchemas';
import { FeedHints } from './FeedHints';

const schema = z.object({
  url: createTextSchema(2000).min(1, 'Paste the calendar link.'),
  name: createTextSchema(100).min(1, 'Give this calendar a name.'),
});

interface FeedFormProps {
  source?: CalendarSource;
  onSave: (values: z.output<typeof schema>) => Promise<unknown>;
}

export function FeedForm({ source, onSave }: FeedFormProps): ReactElement {
  const navigation = useNavigation();
  const form = useZodForm({
    schema,
    defaultValues: { url: source?.url ?? '', name: source?.name ?? '' },
    onSubmit: async (values) => {
      await onSave(values);
      showSuccess(source ? 'Calendar saved' : 'Calendar added');
      navigation.goBack();
    },
    fieldsByErrorCode: { INVALID_FEED_URL: 'url', FEED_ALREADY_CONNECTED: 'url' },
  });

  async function pasteUrl(): Promise<void> {
    const text = (await getStringAsync().catch(() => '')).trim();
    if (text) form.setValue('url', text, { shouldDirty: true, shouldValidate: true });
    else form.setError('url', { message: 'Nothing to paste. Copy the link first.' });
  }

  return (
    <FormScreen
      form={form}
      title={source ? 'Edit calendar link' : 'Add a calendar link'}
      submitLabel={source ? 'Save calendar' : 'Add calendar'}
    >
      <TextField
        control={form.control}
        name="url"
        label="Calendar link"
        hint="Only you can see this link"
        placeholder="https:// or webcal://"
        icon="link-outline"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        trailing={<LinkButton label="Paste" onPress={pasteUrl} />}
      />
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Such as FishingBooker"
        icon="pricetag-outline"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <FeedHints />
    </FormScreen>
  );
}

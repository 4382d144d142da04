import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { SegmentedField } from '@/components/form/SegmentedField';
import type { Deletion } from '@/components/form/useDeletion';
import { useZodForm } from '@/components/form/useZodForm';
import { useLocalNow } from '@/hooks/useLocalNow';
import type { ScreenProps } from '@/navigation/types';
import { useDeleteDateOverride, useSaveDateOverride } from '@/services/availabilityService';
import { useMembers } from '@/services/memberService';
import { showSuccess } from '@/utils/feedback';
import { describeClosure } from '@/utils/formatHours';
import { getAdjustedEndDate, shiftDate } from '@/utils/localTime';
import { OverrideNotices } from './components/OverrideNotices';
import { WindowsEditor } from './components/WindowsEditor';
import { getOverrideValues, overrideSchema } from './overrideForm';

const KIND_OPTIONS = [
  { value: 'closed', label: 'Closed' },
  { value: 'special', label: 'Special hours' },
];

export function DateOverrideEditorScreen({
  navigation,
  route,
}: ScreenProps<'DateOverrideEditor'>): ReactElement {
  const { userId, override } = route.params;
  const [overrideId] = useState(() => override?.id ?? randomUUID());
  const tomorrow = shiftDate(useLocalNow(), 1);
  const guide = useMembers().data?.find(
    (member) => member.userId === userId && member.role === 'guide',
  );
  const saveOverride = useSaveDateOverride(overrideId);
  const deleteOverride = useDeleteDateOverride();
  const form = useZodForm({
    schema: overrideSchema,
    defaultValues: getOverrideValues(
      override ?? { startDate: tomorrow, endDate: tomorrow, windows: [] },
    ),
    onSubmit: async (values) => {
      const saved = await saveOverride.mutateAsync({ ...values, userId });
      showSuccess(saved.windows.length > 0 ? 'Special hours saved' : describeClosure(saved));
      navigation.goBack();
    },
  });
  const { control } = form;
  const [kind, startDate, endDate] = useWatch({ control, name: ['kind', 'startDate', 'endDate'] });
  const { value: windows, onChange: setWindows } = useController({
    control,
    name: 'windows',
  }).field;

  function adjustEndDate(nextStartDate: string): void {
    const nextEndDate = getAdjustedEndDate(startDate, endDate, nextStartDate);
    form.setValue('endDate', nextEndDate, { shouldValidate: true });
  }

  const deletion: Deletion = {
    label: 'Remove special dates',
    confirmation: {
      title: 'Remove these special dates?',
      message: 'They go back to your usual hours.',
      confirmLabel: 'Remove dates',
      cancelLabel: 'Keep dates',
    },
    onDelete: async () => {
      await deleteOverride.mutateAsync(overrideId);
      showSuccess('Back to your usual hours');
    },
  };

  return (
    <FormScreen
      form={form}
      title="Special dates"
      submitLabel="Save dates"
      deletion={override && deletion}
    >
      <DateTimeField
        control={control}
        name="startDate"
        mode="date"
        label="First day"
        onChange={adjustEndDate}
      />
      <DateTimeField control={control} name="endDate" mode="date" label="Last day" />
      <SegmentedField
        control={control}
        name="kind"
        label="On these days"
        options={KIND_OPTIONS}
        hint={
          kind === 'closed'
            ? `Guests can’t book ${guide?.displayName ?? 'any trip'} on your website.`
            : 'Every day gets these hours, even one that’s usually closed.'
        }
      />
      {kind === 'special' && <WindowsEditor windows={windows} onChange={setWindows} />}
      <OverrideNotices
        overrideId={overrideId}
        userId={userId}
        startDate={startDate}
        endDate={endDate}
      />
    </FormScreen>
  );
}

import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import type { Deletion } from '@/components/form/useDeletion';
import { useZodForm } from '@/components/form/useZodForm';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { useMembership, usePermission } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/types';
import { useDeleteBlock, useSaveBlock } from '@/services/calendarService';
import { showSuccess } from '@/utils/feedback';
import { blockSchema, getBlockRange, getBlockValues } from './blockForm';
import { BlockOverlapWarning } from './components/BlockOverlapWarning';

const DATE_TIME_WEIGHTS = [4, 3];

export function BlockEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'BlockEditor'>): ReactElement {
  const block = 'id' in params ? params : undefined;
  const membership = useMembership();
  const userId = block?.userId ?? membership.userId;
  const canBlockEveryone = usePermission('manageAllBlocks');
  const saveBlock = useSaveBlock(block?.id);
  const deleteBlock = useDeleteBlock();
  const form = useZodForm({
    schema: blockSchema,
    defaultValues: getBlockValues(params),
    onSubmit: async (values) => {
      await saveBlock.mutateAsync({
        ...getBlockRange(values),
        reason: values.reason,
        userId: values.isForEveryone ? null : userId,
      });
      showSuccess('Time blocked');
      navigation.goBack();
    },
  });
  const { control } = form;
  const [isAllDay, isForEveryone] = useWatch({ control, name: ['isAllDay', 'isForEveryone'] });
  const range = useWatch({ control, compute: getBlockRange });

  function advanceEndDate(startDate: string): void {
    if (form.getValues('endDate') < startDate) form.setValue('endDate', startDate);
  }

  const deletion: Deletion | undefined = block && {
    label: 'Remove block',
    confirmation: {
      title: 'Remove this block?',
      message: 'The time can be booked again.',
      confirmLabel: 'Remove block',
      cancelLabel: 'Keep block',
    },
    onDelete: async (): Promise<void> => {
      await deleteBlock.mutateAsync(block.id);
      showSuccess('Block removed');
    },
  };

  return (
    <FormScreen
      form={form}
      title={block ? 'Edit block' : 'Block time'}
      submitLabel="Save block"
      deletion={deletion}
    >
      <ListCard>
        <SwitchField
          control={control}
          name="isAllDay"
          title="All day"
          leading={<IconWell icon="sunny-outline" tone="warning" />}
        />
        {canBlockEveryone && (
          <SwitchField
            control={control}
            name="isForEveryone"
            title="Whole business"
            subtitle="No one on your team can be booked"
            leading={<IconWell icon="people-outline" tone="info" />}
          />
        )}
      </ListCard>
      <FieldRow weights={DATE_TIME_WEIGHTS}>
        <DateTimeField
          control={control}
          name="startDate"
          mode="date"
          label="First day"
          onChange={advanceEndDate}
        />
        {!isAllDay && <DateTimeField control={control} name="startTime" mode="time" label="From" />}
      </FieldRow>
      <FieldRow weights={DATE_TIME_WEIGHTS}>
        <DateTimeField control={control} name="endDate" mode="date" label="Last day" />
        {!isAllDay && <DateTimeField control={control} name="endTime" mode="time" label="Until" />}
      </FieldRow>
      <BlockOverlapWarning range={range} userId={isForEveryone ? null : userId} />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Day off, weather, boat service"
        hint="Optional. Guests never see it."
      />
    </FormScreen>
  );
}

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
import { useMembership } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/types';
import { useDeleteBlock, useSaveBlock } from '@/services/calendarService';
import { showSuccess } from '@/utils/feedback';
import {
  countMinutes,
  getAdjustedEndDate,
  getDatePart,
  getTimePart,
  shiftTime,
} from '@/utils/localTime';
import { blockSchema, getBlockRange, getBlockValues } from './blockForm';
import { BlockMemberField } from './components/BlockMemberField';
import { BlockOverlapWarning } from './components/BlockOverlapWarning';

const DATE_TIME_WEIGHTS = [4, 3];

export function BlockEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'BlockEditor'>): ReactElement {
  const block = 'id' in params ? params : undefined;
  const ownUserId = useMembership().userId;
  const saveBlock = useSaveBlock(block?.id);
  const deleteBlock = useDeleteBlock();
  const form = useZodForm({
    schema: blockSchema,
    defaultValues: getBlockValues(params, ownUserId),
    onSubmit: async (values) => {
      await saveBlock.mutateAsync({
        ...getBlockRange(values),
        reason: values.reason,
        userId: values.userId,
      });
      showSuccess('Time blocked');
      navigation.goBack();
    },
  });
  const { control } = form;
  const [isAllDay, startDate, endDate, userId] = useWatch({
    control,
    name: ['isAllDay', 'startDate', 'endDate', 'userId'],
  });
  const range = useWatch({ control, compute: getBlockRange });

  function adjustEndDate(nextStartDate: string): void {
    const nextEndDate = getAdjustedEndDate(startDate, endDate, nextStartDate);
    form.setValue('endDate', nextEndDate, { shouldValidate: true });
  }

  /** A start that moves past the end takes the end with it. */
  function adjustEndTime(nextStartTime: string): void {
    const localStart = `${startDate}T${nextStartTime}`;
    if (localStart < range.localEnd) return;
    const localEnd = shiftTime(localStart, Math.abs(countMinutes(range)));
    form.setValue('endDate', getDatePart(localEnd));
    form.setValue('endTime', getTimePart(localEnd), { shouldValidate: true });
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
      <BlockMemberField
        userId={userId}
        onChange={(nextUserId) => form.setValue('userId', nextUserId, { shouldDirty: true })}
      />
      <ListCard>
        <SwitchField
          control={control}
          name="isAllDay"
          title="All day"
          leading={<IconWell icon="sunny-outline" tone="warning" />}
        />
      </ListCard>
      <FieldRow weights={DATE_TIME_WEIGHTS}>
        <DateTimeField
          control={control}
          name="startDate"
          mode="date"
          label="First day"
          onChange={adjustEndDate}
        />
        {!isAllDay && (
          <DateTimeField
            control={control}
            name="startTime"
            mode="time"
            label="From"
            onChange={adjustEndTime}
          />
        )}
      </FieldRow>
      <FieldRow weights={DATE_TIME_WEIGHTS}>
        <DateTimeField control={control} name="endDate" mode="date" label="Last day" />
        {!isAllDay && <DateTimeField control={control} name="endTime" mode="time" label="Until" />}
      </FieldRow>
      {range.localStart < range.localEnd && <BlockOverlapWarning range={range} userId={userId} />}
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

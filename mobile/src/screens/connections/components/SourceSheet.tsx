import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Switch } from '@/components/Switch';
import {
  type CalendarSource,
  useRemoveFeed,
  useUpdateSource,
} from '@/services/calendarSourceService';
import { describeError } from '@/services/describeError';
import { requestConfirmation } from '@/stores/confirmationStore';
import { reportOutcome } from '@/utils/feedback';

interface SourceSheetProps {
  source: CalendarSource;
  subtitle: string;
  onClose: () => void;
}

export function SourceSheet({ source, subtitle, onClose }: SourceSheetProps): ReactElement {
  const navigation = useNavigation();
  const updateSource = useUpdateSource(source.id);
  const removeFeed = useRemoveFeed();

  function openEditor(): void {
    onClose();
    navigation.navigate('FeedEditor', { sourceId: source.id });
  }

  async function confirmRemoval(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: `Remove ${source.name}?`,
      message: 'Its busy times leave your calendar, and guests can book those hours.',
      confirmLabel: 'Remove calendar',
      cancelLabel: 'Keep calendar',
    });
    if (isConfirmed) await reportOutcome(removeFeed.mutateAsync(source.id), 'Calendar removed');
  }

  return (
    <Sheet title={source.name} subtitle={subtitle} onClose={onClose}>
      {updateSource.error && <Banner tone="danger" title={describeError(updateSource.error)} />}
      <ListCard>
        <ListRow
          title="Ignore free all-day events"
          subtitle={
            source.ignoreFreeAllDay
              ? 'An all-day event blocks its day only when it’s marked busy.'
              : 'Every all-day event blocks its day, even one marked free.'
          }
          trailing={
            <Switch
              label="Ignore free all-day events"
              isOn={source.ignoreFreeAllDay}
              isDisabled={updateSource.isPending}
              onChange={(ignoreFreeAllDay) => updateSource.mutate({ ignoreFreeAllDay })}
            />
          }
        />
      </ListCard>
      {source.kind === 'ical' && (
        <ListCard>
          <ListRow
            title="Edit name or link"
            leading={<IconWell icon="create-outline" tone="info" />}
            onPress={openEditor}
          />
          <ListRow
            title="Remove calendar"
            titleColor="danger"
            leading={<IconWell icon="trash-outline" tone="danger" />}
            onPress={confirmRemoval}
          />
        </ListCard>
      )}
    </Sheet>
  );
}

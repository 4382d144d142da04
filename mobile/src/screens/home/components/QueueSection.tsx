import type { ReactElement } from 'react';
import { QueuedWriteCard } from '@/components/offline/QueuedWriteCard';
import { Section } from '@/components/Section';
import { type QueuedWrite, useQueuedWrites } from '@/stores/writeQueueStore';

export function QueueSection({
  title,
  status,
}: {
  title: string;
  status: QueuedWrite['status'];
}): ReactElement | null {
  const writes = useQueuedWrites().filter((write) => write.status === status);
  if (writes.length === 0) return null;
  return (
    <Section title={title}>
      {writes.map((write) => (
        <QueuedWriteCard key={write.id} write={write} />
      ))}
    </Section>
  );
}

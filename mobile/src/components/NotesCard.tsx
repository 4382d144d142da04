import type { ReactElement } from 'react';
import { Card } from './Card';
import { Text } from './Text';

export function NotesCard({ notes }: { notes: string }): ReactElement {
  return (
    <Card className="gap-1 p-4">
      <Text variant="label" color="textMuted">
        Private notes
      </Text>
      <Text selectable>{notes}</Text>
    </Card>
  );
}

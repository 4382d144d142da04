import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { type LabelledAction, LinkButton } from '@/components/LinkButton';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/utils/formatText';

interface CrewSummaryRowProps {
  guideName: string;
  mateName?: string | null;
  needsReassignment: boolean;
  action?: LabelledAction;
}

export function CrewSummaryRow({
  guideName,
  mateName,
  needsReassignment,
  action,
}: CrewSummaryRowProps): ReactElement {
  return (
    <ListRow
      title={guideName}
      subtitle={joinDetails(
        mateName ? `With ${mateName} as mate` : 'Guide',
        needsReassignment && 'Needs reassigning',
      )}
      leading={
        needsReassignment ? (
          <IconWell icon="alert-circle-outline" tone="warning" />
        ) : (
          <IconWell icon="boat-outline" tone="info" />
        )
      }
      trailing={action && <LinkButton {...action} />}
    />
  );
}

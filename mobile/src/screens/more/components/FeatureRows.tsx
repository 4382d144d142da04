import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { usePermission } from '@/hooks/useAccount';
import { useNewReviewCount } from '@/services/reviewService';

export function FeatureRows(): ReactElement {
  const navigation = useNavigation();
  const canViewInsights = usePermission('viewInsights');
  const newReviewCount = useNewReviewCount();
  return (
    <ListCard>
      {canViewInsights && (
        <ListRow
          title="Insights"
          leading={<IconWell icon="stats-chart-outline" tone="info" />}
          onPress={() => navigation.navigate('Insights')}
        />
      )}
      <ListRow
        title="Reviews"
        leading={<IconWell icon="star-outline" tone="warning" />}
        trailing={newReviewCount > 0 && <Pill label={`${newReviewCount} new`} tone="warning" />}
        onPress={() => navigation.navigate('Reviews')}
      />
      <ListRow
        title="Photos"
        leading={<IconWell icon="images-outline" tone="accent" />}
        onPress={() => navigation.navigate('Photos')}
      />
      <ListRow
        title="Guests"
        leading={<IconWell icon="person-outline" tone="success" />}
        onPress={() => navigation.navigate('Guests')}
      />
    </ListCard>
  );
}

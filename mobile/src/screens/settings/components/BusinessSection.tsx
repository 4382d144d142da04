import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useBusiness } from '@/hooks/useAccount';

export function BusinessSection(): ReactElement {
  const navigation = useNavigation();
  const business = useBusiness();
  return (
    <Section title={business.name}>
      <ListCard>
        <ListRow
          title="Business details"
          subtitle="Name, website address and time zone"
          leading={<IconWell icon="boat-outline" tone="success" />}
          onPress={() => navigation.navigate('BusinessDetails')}
        />
        <ListRow
          title="Public contact"
          subtitle="How guests reach you"
          leading={<IconWell icon="call-outline" tone="accent" />}
          onPress={() => navigation.navigate('PublicContact')}
        />
        <ListRow
          title="Transfer ownership"
          leading={<IconWell icon="swap-horizontal-outline" tone="warning" />}
          onPress={() => navigation.navigate('TransferOwnership')}
        />
      </ListCard>
    </Section>
  );
}

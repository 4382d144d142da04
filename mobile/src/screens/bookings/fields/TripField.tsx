import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Card } from '@/components/Card';
import type { FieldBinding } from '@/components/form/useZodForm';
import { Icon } from '@/components/Icon';
import { LinkButton } from '@/components/LinkButton';
import { ListCard } from '@/components/ListCard';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { TripThumbnail } from '@/components/trip/TripCover';
import { useBusiness } from '@/hooks/useAccount';
import type { Trip } from '@/types/models';
import { joinDetails } from '@/utils/formatText';
import { formatTripFacts } from '@/utils/formatTrip';
import { formatMoney } from '@/utils/money';

function TripRow({
  trip,
  ...rowProps
}: { trip: Trip } & Pick<ListRowProps, 'trailing' | 'onPress'>): ReactElement {
  const business = useBusiness();
  const subtitle = joinDetails(
    formatTripFacts(trip),
    formatMoney(trip.basePrice, business),
    !trip.active && 'Hidden',
  );
  return (
    <ListRow
      title={trip.title}
      subtitle={subtitle}
      leading={<TripThumbnail tripId={trip.id} size={48} />}
      hasChevron={false}
      {...rowProps}
    />
  );
}

interface TripFieldProps<Input extends FieldValues, Output> extends FieldBinding<
  Input,
  Output,
  string
> {
  trips: Trip[];
}

export function TripField<Input extends FieldValues, Output>({
  control,
  name,
  trips,
}: TripFieldProps<Input, Output>): ReactElement {
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedTrip = trips.find((trip) => trip.id === field.value);
  const changeButton = (
    <LinkButton label="Change" accessibilityLabel="Change trip" onPress={() => setIsOpen(true)} />
  );
  return (
    <Card className="pl-2.5 pr-3.5">
      {selectedTrip ? (
        <TripRow trip={selectedTrip} trailing={trips.length > 1 && changeButton} />
      ) : (
        <ListRow title="Choose a trip" onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <Sheet title="Choose a trip" onClose={() => setIsOpen(false)}>
          <ListCard>
            {trips.map((trip) => (
              <TripRow
                key={trip.id}
                trip={trip}
                trailing={
                  trip === selectedTrip && <Icon name="checkmark-circle" color="link" size={22} />
                }
                onPress={() => {
                  field.onChange(trip.id);
                  setIsOpen(false);
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Card>
  );
}

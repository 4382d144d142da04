import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Availability, AvailabilityChanges } from '@/services/availabilityService';
import { BOOKING_SETTINGS, type BookingSetting } from '../bookingSettings';

interface BookingSettingsSectionProps {
  availability: Availability;
  onChange: (changes: AvailabilityChanges) => void;
}

export function BookingSettingsSection({
  availability,
  onChange,
}: BookingSettingsSectionProps): ReactElement {
  const [openSetting, setOpenSetting] = useState<BookingSetting>();
  const closeSheet = (): void => setOpenSetting(undefined);
  return (
    <Section title="Booking limits">
      <ListCard>
        {BOOKING_SETTINGS.map((setting) => (
          <ListRow
            key={setting.name}
            title={setting.title}
            subtitle={setting.formatValue(availability[setting.name])}
            leading={<IconWell icon={setting.icon} tone="info" />}
            onPress={() => setOpenSetting(setting)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted" className="px-1">
        Hours and limits apply to guests on your website. With Quick Book you can take any free
        time.
      </Text>
      {openSetting && (
        <Sheet title={openSetting.title} subtitle={openSetting.description} onClose={closeSheet}>
          <View
            role="radiogroup"
            aria-label={openSetting.title}
            className="-m-1 flex-row flex-wrap"
          >
            {openSetting.presets.map((value) => (
              <View key={value} className="w-1/3 p-1">
                <Chip
                  label={openSetting.formatValue(value)}
                  isSelected={value === availability[openSetting.name]}
                  className="px-1"
                  onPress={() => {
                    closeSheet();
                    onChange({ [openSetting.name]: value });
                  }}
                />
              </View>
            ))}
          </View>
        </Sheet>
      )}
    </Section>
  );
}

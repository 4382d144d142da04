import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import { Icon, type IconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Switch } from '@/components/Switch';
import { usePermission } from '@/hooks/useAccount';
import type { ReportTarget } from '@/types/reports';
import type { ReportFieldProps } from './reportForm';

const TARGET_OPTIONS: { target: ReportTarget; label: string; icon: IconName }[] = [
  { target: 'feed', label: 'Skiffbook feed', icon: 'newspaper-outline' },
  { target: 'website', label: 'My website', icon: 'globe-outline' },
  { target: 'social', label: 'Share to social', icon: 'share-social-outline' },
];

const WEBSITE_REMOVAL_HINT =
  'You don’t have website permission, so updating takes this report off the website.';

export function TargetsField({
  control,
  isOnWebsite,
}: ReportFieldProps & { isOnWebsite: boolean }): ReactElement {
  const canEditWebsite = usePermission('editWebsite');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'targets' });
  const options = TARGET_OPTIONS.filter(({ target }) => canEditWebsite || target !== 'website');

  function setTarget(target: ReportTarget, isOn: boolean): void {
    onChange(isOn ? [...value, target] : value.filter((other) => other !== target));
  }

  return (
    <Field
      error={fieldState.error?.message}
      hint={isOnWebsite && !canEditWebsite ? WEBSITE_REMOVAL_HINT : undefined}
      focusRef={ref}
    >
      <ListCard>
        {options.map(({ target, label, icon }) => (
          <ListRow
            key={target}
            title={label}
            leading={<Icon name={icon} color="link" />}
            trailing={
              <View className="-my-2">
                <Switch
                  label={label}
                  isOn={value.includes(target)}
                  onChange={(isOn) => setTarget(target, isOn)}
                />
              </View>
            }
          />
        ))}
      </ListCard>
    </Field>
  );
}

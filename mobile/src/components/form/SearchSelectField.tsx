import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { joinDetails, normalizeSearchText } from '@/utils/formatText';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Notice } from '../query/Notice';
import { Sheet } from '../Sheet';
import { Field } from './Field';
import { SearchBox } from './SearchBox';
import { SelectBox } from './SelectBox';
import type { FieldBinding } from './useZodForm';

export interface SelectOption {
  id: string;
  title: string;
  subtitle: string;
}

interface OptionListProps {
  options: SelectOption[];
  selectedId: string;
  onSelect: (id: string) => void;
}

function OptionList({ options, selectedId, onSelect }: OptionListProps): ReactElement {
  const [search, setSearch] = useState('');
  const searchText = normalizeSearchText(search);
  const matches = options.filter(({ id, title, subtitle }) =>
    normalizeSearchText(`${title} ${subtitle} ${id}`).includes(searchText),
  );
  return (
    <>
      <SearchBox label="Search" onSearch={setSearch} />
      <FlashList
        key={searchText}
        data={[
          ...matches.filter(({ id }) => id === selectedId),
          ...matches.filter(({ id }) => id !== selectedId),
        ]}
        keyExtractor={(option) => option.id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Notice
            icon="search-outline"
            title="No matches"
            message="Check the spelling, or try a shorter search."
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.title}
            subtitle={item.subtitle}
            hasChevron={false}
            trailing={
              item.id === selectedId && <Icon name="checkmark-circle" color="link" size={22} />
            }
            onPress={() => onSelect(item.id)}
          />
        )}
      />
    </>
  );
}

interface SearchSelectFieldProps<Input extends FieldValues, Output> extends FieldBinding<
  Input,
  Output,
  string
> {
  label: string;
  icon: IconName;
  options: SelectOption[];
  hint?: string;
}

/** One choice from a long list, in a searchable sheet. */
export function SearchSelectField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  options,
  hint,
}: SearchSelectFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selection = options.find((option) => option.id === value);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} focusRef={ref}>
      <SelectBox
        hasChevron
        label={label}
        icon={icon}
        valueText={selection ? joinDetails(selection.title, selection.subtitle) : 'Choose'}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isFullHeight title={label} onClose={() => setIsOpen(false)}>
          <OptionList
            options={options}
            selectedId={value}
            onSelect={(id) => {
              onChange(id);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </Field>
  );
}

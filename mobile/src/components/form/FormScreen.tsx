import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../Button';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { DiscardGuard } from './DiscardGuard';
import { FormError } from './FormError';
import { FormScrollView } from './FormScrollView';
import { SubmitButton } from './SubmitButton';
import { type Deletion, useDeletion } from './useDeletion';
import type { ZodForm } from './useZodForm';

interface FormScreenProps<Input extends FieldValues, Output> extends PropsWithChildren {
  form: ZodForm<Input, Output>;
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** Shown beside the submit button, such as a total. */
  summary?: ReactNode;
  /** Adds a delete button after the fields. */
  deletion?: Deletion;
}

/** An editor: Close, scrolling fields, and a submit button that stays above the keyboard. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  title,
  submitLabel,
  isDestructive,
  summary,
  deletion,
  children,
}: FormScreenProps<Input, Output>): ReactElement {
  const { isDeleting, requestDeletion } = useDeletion();
  const footer = (
    <>
      <FormError form={form} />
      <View className="flex-row items-center gap-3">
        {summary}
        <SubmitButton
          form={form}
          label={submitLabel}
          isDestructive={isDestructive}
          className="flex-1"
        />
      </View>
    </>
  );
  return (
    <Screen header={<ScreenHeader kind="editor" title={title} />} footer={footer}>
      {!isDeleting && <DiscardGuard form={form} />}
      <FormScrollView>
        <View className="gap-3 px-4 pb-6 pt-0.5">
          {children}
          {deletion && (
            <Button
              label={deletion.label}
              icon="trash-outline"
              variant="dangerTonal"
              isLoading={isDeleting}
              onPress={() => requestDeletion(deletion)}
            />
          )}
        </View>
      </FormScrollView>
    </Screen>
  );
}

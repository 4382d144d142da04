import {
  type PropsWithChildren,
  type ReactElement,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
} from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { RevealViewContext } from './FormScrollView';

interface FieldProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  error?: string;
  /** The form's `field.ref`, for a control that cannot take focus: an error scrolls to it instead. */
  focusRef?: Ref<{ focus: () => void }>;
}

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, focusRef, children }: FieldProps): ReactElement {
  const viewRef = useRef<View>(null);
  const revealView = useContext(RevealViewContext);
  useImperativeHandle(focusRef, () => ({
    focus: (): void => {
      if (viewRef.current) revealView(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} className="gap-1.5">
      {label ? (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="caption" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

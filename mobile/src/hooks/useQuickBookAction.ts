import { useNavigation } from '@react-navigation/native';
import type { LabelledAction } from '@/components/LinkButton';
import type { RootRoutes } from '@/navigation/types';
import { usePermission } from './useAccount';

/** Returns the action that opens Quick Book, or undefined for a role that cannot book. */
export function useQuickBookAction(params?: RootRoutes['QuickBook']): LabelledAction | undefined {
  const navigation = useNavigation();
  const canBook = usePermission('manageOwnBookings');
  if (!canBook) return undefined;
  return { label: 'Quick Book', onPress: () => navigation.navigate('QuickBook', params) };
}

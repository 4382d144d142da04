import { type ReactElement, useState } from 'react';
import { useBusiness } from '@/hooks/useAccount';
import { useDeleteBusiness } from '@/services/businessService';
import { DeletionSheet } from './DeletionSheet';
import { DestructiveRow } from './DestructiveRow';

export function DeleteBusinessRow(): ReactElement {
  const { name } = useBusiness();
  const deleteBusiness = useDeleteBusiness();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <DestructiveRow
        title="Delete business"
        icon="trash-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeletionSheet
          title={`Delete ${name}?`}
          consequence="Its bookings, guests, payment records, messages, reports, photos and website are deleted for the whole team. Guests with upcoming trips aren’t told, so cancel those first."
          successMessage="Business deleted"
          onDelete={deleteBusiness.mutateAsync}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import type { SheetAction } from '../ActionSheet';
import { PhotoMenu } from './PhotoMenu';

interface PhotoOrderMenuProps {
  photoId: string;
  photoIds: string[];
  /** Names the move to the first position. */
  moveFirstLabel: string;
  onChange: (photoIds: string[]) => void;
  onClose: () => void;
}

/** Moves or removes one photo of an ordered list, without dragging. */
export function PhotoOrderMenu({
  photoId,
  photoIds,
  moveFirstLabel,
  onChange,
  onClose,
}: PhotoOrderMenuProps): ReactElement {
  const index = photoIds.indexOf(photoId);
  const otherIds = photoIds.filter((id) => id !== photoId);

  function movePhoto(targetIndex: number): void {
    onChange([...otherIds.slice(0, targetIndex), photoId, ...otherIds.slice(targetIndex)]);
  }

  const actions: SheetAction[] = [];
  if (index > 0) {
    actions.push(
      { label: moveFirstLabel, icon: 'star-outline', onPress: () => movePhoto(0) },
      { label: 'Move earlier', icon: 'arrow-back', onPress: () => movePhoto(index - 1) },
    );
  }
  if (index < otherIds.length) {
    actions.push({
      label: 'Move later',
      icon: 'arrow-forward',
      onPress: () => movePhoto(index + 1),
    });
  }
  actions.push({
    label: 'Remove',
    description: 'It stays in Photos',
    icon: 'remove-circle-outline',
    tone: 'danger',
    onPress: () => onChange(otherIds),
  });

  return (
    <PhotoMenu
      photoId={photoId}
      title={`Photo ${index + 1} of ${photoIds.length}`}
      actions={actions}
      onClose={onClose}
    />
  );
}

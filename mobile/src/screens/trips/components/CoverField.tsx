import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { PhotosField } from '@/components/photo/PhotosField';
import type { TripForm } from '../tripForm';
import { SceneField } from './SceneField';

const MAX_PHOTO_COUNT = 12;

export function CoverField({ control }: Pick<TripForm, 'control'>): ReactElement {
  const photoIds = useWatch({ control, name: 'photoIds' });
  return (
    <>
      <PhotosField control={control} name="photoIds" maxCount={MAX_PHOTO_COUNT} />
      {photoIds.length === 0 && <SceneField control={control} />}
    </>
  );
}

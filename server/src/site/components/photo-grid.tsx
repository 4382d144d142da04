import { close } from 'ionicons/icons';
import type { VNode } from 'preact';
import type { StoredImage } from '../../photos/stored-image.js';
import { Icon } from '../components/icon.js';
import { ResponsivePhoto } from './responsive-photo.js';

interface PhotoGridProps {
  images: StoredImage[];
  /** Starts each photo's alternative text. */
  subject: string;
}

/** A tile opens its photo in a popover, which needs no script. */
function PhotoTile({ image, alt }: { image: StoredImage; alt: string }): VNode {
  const popoverId = `photo-${image.id}`;
  return (
    <li>
      <button type="button" class="photo-tile" popovertarget={popoverId}>
        <ResponsivePhoto image={image} alt={alt} sizes="auto, (min-width: 720px) 50vw, 100vw" />
      </button>
      <div id={popoverId} class="photo-popover" popover="auto">
        <ResponsivePhoto image={image} alt={alt} sizes="100vw" />
        <button type="button" popovertarget={popoverId} aria-label="Close photo">
          <Icon icon={close} />
        </button>
      </div>
    </li>
  );
}

export function PhotoGrid({ images, subject }: PhotoGridProps): VNode {
  return (
    <ul class="photo-grid">
      {images.map((image, index) => (
        <PhotoTile
          key={image.id}
          image={image}
          alt={`${subject}, ${index + 1} of ${images.length}`}
        />
      ))}
    </ul>
  );
}

import type { VNode } from 'preact';
import type { CoverSource } from '../assets/cover-source.js';
import { getScenePath } from '../assets/static-assets.js';
import { ResponsivePhoto } from './responsive-photo.js';

const SIZES_BY_VARIANT = {
  card: '(min-width: 720px) 400px, 100vw',
  trip: '(min-width: 900px) 720px, 100vw',
  hero: '100vw',
};

export function Cover({
  image,
  scene,
  variant,
}: CoverSource & { variant: keyof typeof SIZES_BY_VARIANT }): VNode {
  const className = `${variant}-cover`;
  if (!image) return <img class={className} src={getScenePath(scene)} alt="" />;
  const sizes = SIZES_BY_VARIANT[variant];
  return (
    <ResponsivePhoto
      class={className}
      image={image}
      alt=""
      sizes={sizes}
      isEager={variant !== 'card'}
    />
  );
}

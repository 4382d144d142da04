import type { Trip } from '@/types/models';
import dusk from '../../assets/scenes/dusk.webp';
import offshore from '../../assets/scenes/offshore.webp';
import redfish from '../../assets/scenes/redfish.webp';
import river from '../../assets/scenes/river.webp';
import sunrise from '../../assets/scenes/sunrise.webp';

export type SceneName = Trip['coverScene'];

export const SCENE_NAMES = ['sunrise', 'redfish', 'offshore', 'dusk', 'river'] as const;

/** Illustrations for default covers and empty states. */
export const SCENE_IMAGES: Record<SceneName, number> = { sunrise, redfish, offshore, dusk, river };

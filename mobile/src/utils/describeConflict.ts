import type { Conflict } from '@/types/models';

type ConflictName = Pick<Conflict, 'kind' | 'title'>;

export function getConflictTitle({ kind, title }: ConflictName): string {
  return title ?? (kind === 'block' ? 'Blocked' : 'Busy');
}

/** `Lee Park overlaps “Dentist”` */
export function describeOverlap(subject: string, conflict: ConflictName): string {
  return `${subject} overlaps “${getConflictTitle(conflict)}”`;
}

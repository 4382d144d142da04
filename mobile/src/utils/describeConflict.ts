import type { Conflict } from '@/types/models';

type ConflictName = Pick<Conflict, 'kind' | 'title'>;

export function getConflictTitle({ kind, title }: ConflictName): string {
  return title ?? (kind === 'block' ? 'Blocked' : 'Busy');
}

/** `Lee Park overlaps “Dentist”`, or `Lee Park overlaps busy time` */
export function describeOverlap(subject: string, conflict: ConflictName): string {
  if (conflict.title) return `${subject} overlaps “${conflict.title}”`;
  return `${subject} overlaps ${getConflictTitle(conflict).toLowerCase()} time`;
}

import type { NightStatus, Role } from '@nightlife/contract';

// The one place that decides who sees a night: lists, pins, detail, marks, reports, sockets and alerts all ask here.

export interface Audience {
  status: NightStatus;
  organizerId: string;
  universityIds: readonly string[];
}

export interface Onlooker {
  id: string;
  universityId: string | null;
}

/** Whether a night is meant for someone, even while it is hidden. An unended mark lasts only as long as this holds. */
export function admits(viewer: Onlooker, night: Omit<Audience, 'status'>): boolean {
  if (night.universityIds.length === 0 || night.organizerId === viewer.id) return true;
  return viewer.universityId !== null && night.universityIds.includes(viewer.universityId);
}

export const canSee = (viewer: Onlooker, night: Audience) => night.status === 'published' && admits(viewer, night);

/** Whether anyone with its link may see a night, signed in or not. Its venue is then offered to other organizers too. */
export const isPublic = (night: Omit<Audience, 'organizerId'>) =>
  night.status === 'published' && night.universityIds.length === 0;

/** Detail also opens an organizer's own drafts and hidden nights, and to a moderator any reported night. */
export function canOpen(viewer: Onlooker & { role: Role }, night: Audience & { reported: boolean }): boolean {
  if (night.status === 'deleted') return false;
  const underReview = night.reported || night.status === 'hidden';
  return canSee(viewer, night) || night.organizerId === viewer.id || (viewer.role === 'moderator' && underReview);
}

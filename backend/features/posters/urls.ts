import { API_PREFIX, id } from '@nightlife/contract';

/** `key` is that of a hidden night, whose posters do not answer without it. */
export const posterUrl = (posterId: string, size: 'poster.jpg' | 'thumbnail.jpg', key?: string | null) =>
  `${API_PREFIX}/posters/${posterId}/${size}${key ? `?key=${key}` : ''}`;

export function posterIdIn(url: string): string | undefined {
  const posterId = id.safeParse(url.split('/').at(-2)).data;
  return posterId && url.split('?')[0] === posterUrl(posterId, 'poster.jpg') ? posterId : undefined;
}

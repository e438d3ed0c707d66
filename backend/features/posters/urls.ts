import { API_PREFIX, id } from '@nightlife/contract';

export const posterUrl = (posterId: string, size: 'poster.jpg' | 'thumbnail.jpg') =>
  `${API_PREFIX}/posters/${posterId}/${size}`;

export function posterIdIn(url: string): string | undefined {
  const posterId = id.safeParse(url.split('/').at(-2)).data;
  return posterId && url === posterUrl(posterId, 'poster.jpg') ? posterId : undefined;
}

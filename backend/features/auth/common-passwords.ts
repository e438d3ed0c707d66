import { LIMITS } from '@nightlife/contract';
import { foldText } from '@nightlife/contract/search-text';
import { dictionary } from '@zxcvbn-ts/language-common';

const LISTED = new Set(dictionary['passwords-common'].filter(({ length }) => length >= LIMITS.password.min));
// That list leaves out runs of keys and repeats, and has little Portuguese.
const RUNS = ['01234567890123456789', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiopasdfghjklzxcvbnm'].flatMap((run) => [
  run,
  [...run].reverse().join(''),
]);
const REPEAT = /^(.{1,3})\1{2,15}$/u;
const STEMS = 'password|palavrapasse|senha|qwerty|portugal|benfica|sporting|fcporto|porto|lisboa|coimbra|universidade';
const STEM_AND_DIGITS = new RegExp(`^(${STEMS})\\d{0,10}$`);

export function isCommonPassword(password: string, username: string): boolean {
  const folded = foldText(password);
  const bare = folded.replace(/[\s!.@_-]/g, '');
  if (LISTED.has(folded) || REPEAT.test(folded) || folded === username) return true;
  return bare !== '' && (STEM_AND_DIGITS.test(bare) || RUNS.some((run) => run.includes(bare)));
}

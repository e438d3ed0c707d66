/** Lets each holder have `most` of something at a time. Taking one gives the function that frees it, or nothing. */
export function countedSlots<Holder>(most: number): (holder: Holder) => (() => void) | undefined {
  const held = new Map<Holder, number>();
  return (holder) => {
    const count = held.get(holder) ?? 0;
    if (count >= most) return undefined;
    held.set(holder, count + 1);
    return () => {
      const left = held.get(holder)! - 1;
      if (left > 0) held.set(holder, left);
      else held.delete(holder);
    };
  };
}

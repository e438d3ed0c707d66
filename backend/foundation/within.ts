/** Settles when `work` has, or after `ms`, whichever is first. It leaves no timer behind. */
export function within(work: Promise<unknown>, ms: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    const finish = () => resolve(clearTimeout(timer));
    work.then(finish, finish);
  });
}

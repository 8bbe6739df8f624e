/** Runs asynchronous jobs one after another. A job that fails does not hold up the next. */

export function createQueue(): <T>(job: () => Promise<T>) => Promise<T> {
  let tail: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    tail = Promise.allSettled([result]);
    return result;
  };
}

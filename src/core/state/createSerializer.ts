type Serializer = <Result>(
  owner: object,
  task: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs the tasks of one owner one after another. */
export function createSerializer(): Serializer {
  const queues = new WeakMap<object, Promise<unknown>>();
  return (owner, task) => {
    const result = (queues.get(owner) ?? Promise.resolve()).then(task);
    queues.set(owner, Promise.allSettled([result]));
    return result;
  };
}

/** The ways storage can fail, told apart so that each gets its own message. */

export type StorageFault = 'read' | 'write' | 'newer';

export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    cause?: unknown,
  ) {
    super(`Storage fault: ${fault}`, { cause });
  }
}

export async function guarded<T>(fault: StorageFault, step: () => Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (cause) {
    throw new StorageError(fault, cause);
  }
}

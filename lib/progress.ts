export interface Progress {
  /** Shown to the user, such as "Adding 3 of 40". */
  label: string;
  /** From 0 to 1; omitted when the duration is unknown. */
  fraction?: number;
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
}

export function getItemProgress(action: string, itemIndex: number, itemCount: number): Progress {
  return { label: `${action} ${itemIndex + 1} of ${itemCount}`, fraction: itemIndex / itemCount };
}

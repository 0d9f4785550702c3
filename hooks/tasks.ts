import { useMutation, type MutateOptions, type UseMutationOptions } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useDevice } from "@/context/DeviceContext";
import { CancelledError, getUserMessage } from "@/lib/errors";
import type { Progress, TaskOptions } from "@/lib/progress";

/** A mutation that ignores `mutate` while it runs, so that a double tap acts once. */
export function useExclusiveMutation<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>,
) {
  // `isPending` changes only with the next render, which a second tap can precede.
  const isRunning = useRef(false);
  const mutation = useMutation({
    ...options,
    async onSettled(...parameters) {
      await options.onSettled?.(...parameters);
      isRunning.current = false;
    },
  });

  function mutate(variables: Variables, callbacks?: MutateOptions<Result, Error, Variables>) {
    if (isRunning.current) return;
    isRunning.current = true;
    mutation.mutate(variables, callbacks);
  }

  return { ...mutation, mutate };
}

function hasSamePercentage(first: Progress, second: Progress): boolean {
  if (first.fraction === undefined || second.fraction === undefined) return false;
  return Math.floor(first.fraction * 100) === Math.floor(second.fraction * 100);
}

/** A long mutation: it reports progress, keeps the screen on, and can be cancelled. */
export function useTask<Result, Variables = void>(
  runTask: (variables: Variables, options: TaskOptions) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Variables>, "mutationFn">,
) {
  const { system } = useDevice();
  const [progress, setProgress] = useState<Progress | null>(null);
  const controller = useRef<AbortController>(null);

  // A backup reports tens of thousands of steps; rendering each would slow it down.
  function updateProgress(next: Progress) {
    setProgress((current) => (current && hasSamePercentage(current, next) ? current : next));
  }

  const mutation = useExclusiveMutation({
    ...options,
    async mutationFn(variables: Variables) {
      controller.current = new AbortController();
      const releaseWakeLock = system.acquireWakeLock();
      try {
        return await runTask(variables, {
          signal: controller.current.signal,
          onProgress: updateProgress,
        });
      } finally {
        releaseWakeLock();
        setProgress(null);
      }
    },
  });

  const { error } = mutation;
  const errorMessage = error && !(error instanceof CancelledError) ? getUserMessage(error) : null;
  return { ...mutation, progress, errorMessage, cancel: () => controller.current?.abort() };
}

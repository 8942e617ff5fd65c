import { useRef, useState } from "react";

import { describeError, LimitError } from "@/lib/errors";

export interface ActionFailure {
  message: string;
  /** Absent when a retry cannot succeed. */
  onRetry?(): void;
}

interface ActionRunner {
  failure: ActionFailure | null;
  clearFailure(): void;
  /** Ignored while a previous action is pending, so a double tap acts once. Never rejects. */
  runAction(action: () => Promise<void>): Promise<void>;
}

/** Runs a user's asynchronous action, and turns its error into a message with a retry. */
export function useActionRunner(): ActionRunner {
  const [failure, setFailure] = useState<ActionFailure | null>(null);
  const isPending = useRef(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isPending.current) return;
    isPending.current = true;
    setFailure(null);
    try {
      await action();
    } catch (error) {
      setFailure(
        error instanceof LimitError
          ? { message: error.message }
          : {
              message: `${describeError(error)} Nothing has changed.`,
              onRetry: () => runAction(action),
            },
      );
    }
    isPending.current = false;
  }

  return { failure, clearFailure: () => setFailure(null), runAction };
}

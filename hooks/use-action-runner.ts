import { useRef, useState } from "react";

import { useServices } from "@/contexts/services-context";
import { describeError, LimitError } from "@/lib/errors";
import type { ConfirmationRequest } from "@/lib/services";

export interface ActionFailure {
  message: string;
  /** Absent when a retry cannot succeed. */
  onRetry?(): void;
}

interface ActionRunner {
  failure: ActionFailure | null;
  clearFailure(): void;
  /**
   * Runs `action`, after `confirmation` if one is given. Never rejects. A call is
   * ignored while another is pending, so a double tap acts once.
   */
  runAction(
    action: () => Promise<void>,
    confirmation?: ConfirmationRequest,
  ): Promise<void>;
}

/** Runs a user's asynchronous action, and turns its error into a message with a retry. */
export function useActionRunner(): ActionRunner {
  const { requestConfirmation } = useServices();
  const [failure, setFailure] = useState<ActionFailure | null>(null);
  const isPending = useRef(false);

  async function runAction(
    action: () => Promise<void>,
    confirmation?: ConfirmationRequest,
  ): Promise<void> {
    if (isPending.current) return;
    isPending.current = true;
    setFailure(null);
    const isConfirmed = confirmation
      ? await requestConfirmation(confirmation)
      : true;
    try {
      if (isConfirmed) await action();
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

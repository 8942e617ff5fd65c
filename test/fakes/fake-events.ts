import type { Unsubscribe } from "@/lib/screen-time";
import type { Lifecycle } from "@/lib/services";

export class FakeLifecycle implements Lifecycle {
  private readonly listeners = new Set<(isActive: boolean) => void>();

  addActiveListener(listener: (isActive: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setActive(isActive: boolean): void {
    this.listeners.forEach((listener) => listener(isActive));
  }
}

/** Delivers notification taps. A tap before the app launches waits for its listener, as on iOS. */
export class FakeNotificationTaps {
  private listener: (() => void) | null = null;
  private hasPendingTap = false;

  addListener(listener: () => void): Unsubscribe {
    this.listener = listener;
    if (this.hasPendingTap) this.simulateTap();
    return () => {
      this.listener = null;
    };
  }

  simulateTap(): void {
    this.hasPendingTap = this.listener === null;
    this.listener?.();
  }
}

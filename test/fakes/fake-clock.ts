import type { Clock } from "@/lib/services";

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
  monotonicMs = 0;
  is24Hour = true;
  readonly timers = new Set<{ callback(): void; dueMs: number }>();

  constructor(public wallMs: number) {}

  getWallMs = () => this.wallMs;
  getMonotonicMs = () => this.monotonicMs;
  uses24HourClock = () => this.is24Hour;

  startTimer(callback: () => void, delayMs: number) {
    const timer = { callback, dueMs: this.monotonicMs + delayMs };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Moves both clocks in one step, then fires each due timer once. */
  advanceTime(durationMs: number) {
    this.wallMs += durationMs;
    this.monotonicMs += durationMs;
    for (const timer of [...this.timers]) {
      if (timer.dueMs <= this.monotonicMs && this.timers.delete(timer))
        timer.callback();
    }
  }
}

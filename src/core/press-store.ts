import { createStore, type StoreApi } from 'zustand/vanilla';

/** Maximum time between the two presses of a double press. */
export const DOUBLE_PRESS_INTERVAL_MS = 500;

interface PressState {
  /** Identifies the last press for `DOUBLE_PRESS_INTERVAL_MS` after it, and is then null. */
  readonly recentPressId: number | null;
  /** The `pressGroup` of the control that received that press. */
  readonly recentPressGroup: string | null;
  readonly recordPress: (pressGroup?: string) => void;
}

export type PressStore = StoreApi<PressState>;

export function createPressStore(): PressStore {
  let pressCount = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return createStore<PressState>((setState) => ({
    recentPressId: null,
    recentPressGroup: null,
    recordPress(pressGroup) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(
        () => setState({ recentPressId: null, recentPressGroup: null }),
        DOUBLE_PRESS_INTERVAL_MS,
      );
      setState({ recentPressId: ++pressCount, recentPressGroup: pressGroup ?? null });
    },
  }));
}

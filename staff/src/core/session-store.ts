import type { StaffSession } from '@ochava/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SessionState {
  readonly session: StaffSession | null;
  /** Null while `session` is set if the server has rejected the token since the sign-in. */
  readonly token: string | null;
}

/** Session storage survives a reload and ends with the tab. */
export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, token: null }), {
    name: 'staff-session',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

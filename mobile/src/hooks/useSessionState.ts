import { useStore } from 'zustand';

import { useServices } from './useServices';
import type { SessionState } from '../services/session';

export function useSessionState(): SessionState {
  return useStore(useServices().session.store);
}

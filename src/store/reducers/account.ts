import type { PersistSlice } from '../persistence';
import { sessionSlice } from '../slices/sessionSlice';

export function createAccountReducers(_persistSlice: PersistSlice) {
  return { session: sessionSlice.reducer };
}

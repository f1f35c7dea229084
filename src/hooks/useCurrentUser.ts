import type { Account } from '../api/generated/api';
import { useAppSelector } from '../store/hooks';
import { selectCurrentUser } from '../store/slices/sessionSlice';

/** Returns the signed-in account, or null for a visitor. */
export function useCurrentUser(): Account | null {
  return useAppSelector(selectCurrentUser);
}

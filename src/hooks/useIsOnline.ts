import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/slices/deviceSlice';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

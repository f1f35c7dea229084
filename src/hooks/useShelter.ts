import { isApiError } from '../api/apiError';
import { useGetShelterQuery, type Shelter } from '../api/generated/api';
import { useAppSelector } from '../store/hooks';
import { selectCachedSheltersById } from '../store/slices/shelterCacheSlice';

export interface ShelterResult {
  /** The server's record, else the cached one. Undefined while neither is available. */
  shelter: Shelter | undefined;
  /** The shelter was deleted, or is hidden from this user. */
  isNotFound: boolean;
  /** The failure of the latest request, unless it means `isNotFound`. */
  error: unknown;
  isFetching: boolean;
  refetch(): void;
}

export function useShelter(id: string): ShelterResult {
  const { currentData, error, isFetching, refetch } = useGetShelterQuery(
    { id },
    { refetchOnMountOrArgChange: true, refetchOnFocus: true },
  );
  const cachedShelter = useAppSelector(state => selectCachedSheltersById(state)[id]);
  // The server answers 400 to a link whose id is not a UUID.
  const isNotFound =
    isApiError(error) && error.problem !== null && (error.status === 404 || error.status === 400);

  return {
    shelter: isNotFound ? undefined : (currentData ?? cachedShelter),
    isNotFound,
    error: isNotFound ? undefined : error,
    isFetching,
    refetch,
  };
}

import { useLocation } from 'react-router';

/** Returns the id of the record whose form opened this page by saving it. */
export function useSavedId(): string | undefined {
  return useLocation().state?.savedId;
}

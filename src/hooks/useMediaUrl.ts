import { useServices } from '../services';

/** Returns the function that makes a Photo's relative URL absolute. */
export function useMediaUrl(): (relativeUrl: string) => string {
  const { apiUrl } = useServices().config;
  return relativeUrl => apiUrl + relativeUrl;
}

/** Return the number shown on the Matches tab. */
export function useMatchesBadgeCount() {
  return 0;
}

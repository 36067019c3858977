export function formatPercentage(count, totalCount) {
  return `${totalCount > 0 ? Math.round((count / totalCount) * 100) : 0}%`;
}

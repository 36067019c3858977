/** Returns the rows of an infinite query's data or of a single `{items}` response. */
export function getListItems(data) {
  if (!data) {
    return [];
  }
  return data.pages ? data.pages.flatMap(page => page.items) : data.items;
}

/** Searches the cached lists under `queryKey`, most recently updated first. */
export function findCachedListItem(queryClient, queryKey, isMatch) {
  return queryClient
    .getQueryCache()
    .findAll({queryKey})
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .flatMap(query => getListItems(query.state.data))
    .find(isMatch);
}

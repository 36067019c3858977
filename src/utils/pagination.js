/** Returns the rows of an infinite query's data or of a single `{items}` response. */
export function getListItems(data) {
  if (!data) {
    return [];
  }
  return data.pages ? data.pages.flatMap(page => page.items) : data.items;
}

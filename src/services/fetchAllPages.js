import {httpClient} from './httpClient';

const MAX_PAGE_SIZE = 100;

/** Follow `nextCursor` to the end of the list at `path`, and return `{items}`. */
export async function fetchAllPages(path, params) {
  const items = [];
  let cursor = null;
  do {
    const response = await httpClient.get(path, {
      params: {...params, cursor, limit: MAX_PAGE_SIZE},
    });
    items.push(...response.data.items);
    cursor = response.data.nextCursor;
  } while (cursor);
  return {items};
}

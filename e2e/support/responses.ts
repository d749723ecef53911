/** Replaces API responses, for a state that the shared sample data cannot have. */
export const EMPTY_PAGE = { items: [], nextCursor: null };

export async function reloadWithoutCache(page) {
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('query-cache'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
}

/** Returns an `arrange` step that reloads with `json` as the API's answer to `apiPath`. */
export function replaceResponse(apiPath, json) {
  return async (page) => {
    await page.route(`**${apiPath}*`, (route) =>
      route.request().isNavigationRequest() ? route.fallback() : route.fulfill({ json }),
    );
    await reloadWithoutCache(page);
  };
}

export function refuseRequest(page, url, status, json) {
  return page.route(url, (route) => route.fulfill({ status, json }));
}

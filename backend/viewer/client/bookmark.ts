/** The page that this tab showed before a reload, from 0. The link itself stays as it was sent. */
export const readBookmark = (): number =>
  (history.state as { page?: number } | null)?.page ?? 0;

export function placeBookmark(page: number): void {
  // Safari throws when this is called very often, which must not break a turn.
  setTimeout(() => history.replaceState({ page }, ''));
}

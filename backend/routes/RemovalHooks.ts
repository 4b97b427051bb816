/** Called after the commit, to remove the files of records that have gone. */
export interface RemovalHooks {
  onAlbumsRemoved(ownerId: string, albumIds: string[]): Promise<void> | void;
  onAccountRemoved(ownerId: string): Promise<void> | void;
}

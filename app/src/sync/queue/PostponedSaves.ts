import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { KeyValueStorage } from '../KeyValueStorage';
import type { Edit, PostponedSave, StudioSync } from '../StudioSync';

/** Saves that can still be undone. They are noted in storage, so that an app that ends meanwhile makes them at its next start. */
export class PostponedSaves {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    prefix: string,
    private readonly save: StudioSync['save'],
  ) {
    this.prefix = `${prefix}postponed/`;
  }

  add(id: string, edits: Edit[]): PostponedSave {
    const key = this.prefix + id;
    // A device that cannot store the note says so when the save itself fails.
    const noted = this.storage
      .write(key, JSON.stringify(edits))
      .catch(() => {});
    const drop = (): Promise<void> =>
      noted.then(() => this.storage.remove([key]));
    return { drop, take: () => this.save(...edits).finally(drop) };
  }

  async takeLeftOver(): Promise<void> {
    for (const key of await this.storage.keys(this.prefix)) {
      const [text] = await this.storage.read([key]);
      try {
        if (text) await this.save(...(JSON.parse(text) as Edit[]));
      } catch (error) {
        // The record has since been deleted, voided or cancelled.
        if (!(error instanceof Refusal)) throw error;
      }
      await this.storage.remove([key]);
    }
  }
}

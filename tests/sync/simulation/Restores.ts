import type { Services } from '../../../backend/Services';
import { backUp } from '../support/backUp';
import type { Random } from '../support/seededRandom';
import type { Journal } from './Journal';

/** Backs the backend up now and then, and sometimes loses its disk and restores any of those backups. */
export class Restores {
  private readonly backups: Awaited<ReturnType<typeof backUp>>[] = [];

  constructor(
    private readonly services: Services,
    private readonly random: Random,
    private readonly journal: Journal,
  ) {}

  async takeTurn(): Promise<void> {
    const { backups, random } = this;
    if (backups.length === 0 || random.chance(0.05)) {
      backups.push(await backUp(this.services));
    } else if (random.chance(0.08)) {
      await random.pick(backups).restore();
      this.journal.restores++;
    }
  }

  async close(): Promise<void> {
    for (const { remove } of this.backups) await remove();
  }
}

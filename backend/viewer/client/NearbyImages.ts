const PAGES_BEHIND = 2;
const PAGES_AHEAD = 2;

interface ImageSource {
  load(page: number): Promise<Blob>;
  /** Null takes the image away again. */
  show(page: number, address: string | null): void;
  onTrouble(troubled: boolean): void;
}

/** Holds the images of the pages near those shown, and lets the others go. */
export class NearbyImages {
  private readonly held = new Map<number, string>();
  private wanted: number[] = [];
  private loading = false;

  constructor(
    private readonly pageCount: number,
    private readonly source: ImageSource,
  ) {}

  moveTo(first: number, last: number): void {
    const run = (from: number, count: number): number[] =>
      Array.from({ length: count }, (_, index) => from + index);
    this.wanted = [
      ...run(first, last - first + 1 + PAGES_AHEAD),
      ...run(first - PAGES_BEHIND, PAGES_BEHIND).reverse(),
    ].filter((page) => page >= 0 && page < this.pageCount);

    for (const [page, address] of this.held) {
      if (this.wanted.includes(page)) continue;
      this.source.show(page, null);
      URL.revokeObjectURL(address);
      this.held.delete(page);
    }
    void this.loadMissing();
  }

  /** One at a time, so that on a slow connection the page in view comes first. */
  async loadMissing(): Promise<void> {
    if (this.loading) return;
    this.loading = true;
    // A page that fails waits for the next call, and holds up no other.
    const failed = new Set<number>();
    for (;;) {
      const page = this.wanted.find(
        (each) => !this.held.has(each) && !failed.has(each),
      );
      if (page === undefined) break;
      try {
        const address = URL.createObjectURL(await this.source.load(page));
        this.held.set(page, address);
        this.source.show(page, address);
      } catch {
        failed.add(page);
      }
    }
    this.loading = false;
    this.source.onTrouble(this.wanted.some((page) => failed.has(page)));
  }
}

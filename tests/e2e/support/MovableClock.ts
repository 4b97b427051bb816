/** Real time plus an offset. */
export class MovableClock {
  private offset = 0;

  now = () => Date.now() + this.offset;

  advance(milliseconds: number) {
    this.offset += milliseconds;
  }

  reset() {
    this.offset = 0;
  }
}

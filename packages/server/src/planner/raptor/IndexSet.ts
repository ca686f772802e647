/** A set of integers in [0, capacity) that allocates nothing after construction. */
export class IndexSet {
  /** The first `size` entries are the members, in the order of insertion. */
  readonly members: Int32Array;
  size = 0;
  private readonly flags: Uint8Array;

  constructor(capacity: number) {
    this.members = new Int32Array(capacity);
    this.flags = new Uint8Array(capacity);
  }

  has(index: number): boolean {
    return this.flags[index] === 1;
  }

  add(index: number): void {
    if (this.has(index)) return;
    this.flags[index] = 1;
    this.members[this.size++] = index;
  }

  clear(): void {
    while (this.size > 0) this.flags[this.members[--this.size]!] = 0;
  }
}

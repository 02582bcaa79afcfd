export interface NameMatch {
  row: number;
  /** The query is the whole name, not just its start. */
  whole: boolean;
  /** The name is the row's own, not one of its other names. */
  main: boolean;
}

export interface NameLookup {
  /** Every name that starts with the folded `prefix`. */
  find(prefix: string): NameMatch[];
}

const BUCKET_LETTERS = 2;
const MAIN = '=';
const OTHER = '~';
const END_OF_NAME = /[=~]/g;

/**
 * Folded names, kept as one text for each pair of opening letters, with a line such as
 * `rome=1234` for each name. That needs no sorting and no object per name, so it is quick to
 * build and small, and a look-up is a native text search of one bucket.
 */
export class NameIndex implements NameLookup {
  private readonly buckets = new Map<string, string>();
  private readonly pending = new Map<string, string[]>();

  add(name: string, row: number, main: boolean) {
    const key = name.slice(0, BUCKET_LETTERS);
    const lines = this.pending.get(key) ?? [];
    lines.push(`\n${name}${main ? MAIN : OTHER}${row}`);
    this.pending.set(key, lines);
  }

  /** Makes the added names findable, one bucket a step. */
  *seal(): Generator<void> {
    for (const [key, lines] of this.pending) {
      this.buckets.set(key, [this.buckets.get(key), ...lines].join(''));
      this.pending.delete(key);
      yield;
    }
  }

  find(prefix: string): NameMatch[] {
    const text = this.buckets.get(prefix.slice(0, BUCKET_LETTERS)) ?? '';
    const needle = `\n${prefix}`;
    const matches: NameMatch[] = [];
    for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) {
      END_OF_NAME.lastIndex = at;
      END_OF_NAME.test(text);
      const rowStart = END_OF_NAME.lastIndex;
      matches.push({
        row: parseInt(text.slice(rowStart, rowStart + 10), 10),
        whole: rowStart === at + needle.length + 1,
        main: text[rowStart - 1] === MAIN,
      });
    }
    return matches;
  }
}

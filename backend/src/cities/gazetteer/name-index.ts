export interface NameMatch {
  row: number;
  /** The query is the whole name, not just its start. */
  whole: boolean;
  /** The name is the row's own, not one of its other names. */
  main: boolean;
}

export interface NameLookup {
  /** The names that start with the folded `prefix`, where it is whole or has the letters needed. */
  find(prefix: string): NameMatch[];
}

export const isLatin = (folded: string): boolean => folded.charCodeAt(0) < 128;

/** How much of a name finds it. Two letters begin some foreign name of every large city. */
export const lettersNeeded = (name: string, main: boolean): number =>
  main || !isLatin(name) ? 2 : 3;

const MAIN = '=';
const OTHER = '~';
const [MAIN_CODE, OTHER_CODE, ZERO] = [MAIN.charCodeAt(0), OTHER.charCodeAt(0), '0'.charCodeAt(0)];
const isMark = (code: number) => code === MAIN_CODE || code === OTHER_CODE;

/**
 * Folded names, kept as one text for each two or three opening letters, with a line such as
 * `rome=1234` for each name. That needs no sorting and no object per name, so it is quick to
 * build and small, and a look-up is a native text search of two buckets.
 */
export class NameIndex implements NameLookup {
  private readonly buckets = new Map<string, string>();
  private readonly pending = new Map<string, string[]>();

  add(name: string, row: number, main: boolean) {
    const key = name.slice(0, lettersNeeded(name, main));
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
    const [short, long] = [prefix.slice(0, 2), prefix.slice(0, 3)];
    return this.findIn(short, prefix).concat(long === short ? [] : this.findIn(long, prefix));
  }

  private findIn(bucket: string, prefix: string): NameMatch[] {
    const text = this.buckets.get(bucket) ?? '';
    const needle = `\n${prefix}`;
    const matches: NameMatch[] = [];
    for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) {
      // Read by character code: two letters can match thousands of names.
      let end = at + needle.length;
      const whole = isMark(text.charCodeAt(end));
      while (!isMark(text.charCodeAt(end))) {
        end++;
      }
      const main = text[end] === MAIN;
      let row = 0;
      for (let digit; (digit = text.charCodeAt(++end) - ZERO) >= 0;) {
        row = row * 10 + digit;
      }
      matches.push({ row, whole, main });
    }
    return matches;
  }
}

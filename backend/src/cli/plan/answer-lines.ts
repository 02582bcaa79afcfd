import { planFor, type Plan } from './plan-for';
import { readPlanRequest } from './plan-request';

export type Answer = { plan: Plan } | { error: string };

type Parsed = { json: unknown } | { problem: string };

const MAX_REQUEST_CHARACTERS = 20_000_000;
const MAX_ERROR_CHARACTERS = 300;

function parse(text: string): Parsed {
  if (text.length > MAX_REQUEST_CHARACTERS) {
    return { problem: `a request may have at most ${MAX_REQUEST_CHARACTERS} characters` };
  }
  if (text.includes('\0') || text.includes('\ufffd')) {
    return { problem: 'not UTF-8 text; save the file as UTF-8' };
  }
  try {
    return { json: JSON.parse(text) };
  } catch (error) {
    return { problem: `not valid JSON: ${(error as SyntaxError).message}` };
  }
}

function answerTo(parsed: Parsed, line: number): Answer {
  const read = 'json' in parsed ? readPlanRequest(parsed.json) : parsed;
  return 'request' in read
    ? { plan: planFor(read.request) }
    : {
        error: `Line ${line}: ${read.problem.slice(0, MAX_ERROR_CHARACTERS).replace(/\s+/g, ' ')}`,
      };
}

/**
 * One answer for each request, as soon as its line is read. A bad request doesn't stop the rest.
 * One that is left open runs on over the next lines, as a pretty-printed one does, until a line
 * starts another.
 */
export async function* answerLines(
  lines: AsyncIterable<string> | string[],
): AsyncGenerator<Answer> {
  let number = 0;
  let open: { line: number; text: string } | null = null;
  for await (const line of lines) {
    number++;
    // Trimming also takes off a byte order mark.
    const text = line.trim();
    if (open && !line.startsWith('{')) {
      open.text += open.text.length > MAX_REQUEST_CHARACTERS ? '' : `\n${text}`;
      continue;
    }
    if (open) {
      yield answerTo(parse(open.text), open.line);
      open = null;
    }
    if (text !== '') {
      const parsed = parse(text);
      if ('problem' in parsed && text.startsWith('{')) {
        open = { line: number, text };
      } else {
        yield answerTo(parsed, number);
      }
    }
  }
  if (open) {
    yield answerTo(parse(open.text), open.line);
  }
}

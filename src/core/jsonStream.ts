import { JSONParser, TokenType } from '@streamparser/json';

/** The parser's time grows with the square of the depth. No file that the app reads comes near this. */
const MAX_DEPTH = 64;

export class BrokenJson extends Error {
  override name = 'BrokenJson';
}

export class OversizedJsonValue extends Error {
  override name = 'OversizedJsonValue';
}

export interface JsonValue {
  /** A property's name, or a position in an array. */
  key: string | number | undefined;
  value: unknown;
}

/** Gives the values at `paths` (such as `$.nodes.*`), a batch for each chunk, and keeps nothing else of the document. */
export async function* streamJson(
  chunks: AsyncIterable<Uint8Array | string>,
  paths: string[],
  maxValueBytes: number,
): AsyncGenerator<JsonValue[]> {
  const parser = new JSONParser({ paths, keepStack: false });
  const values: JsonValue[] = [];
  let depth = 0;
  let sinceValue = 0;
  parser.onValue = ({ key, value }) => void values.push({ key, value });
  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > MAX_DEPTH) throw new RangeError('Nested too deeply');
  };

  for await (const chunk of chunks) {
    try {
      parser.write(chunk);
    } catch (cause) {
      throw new BrokenJson('Not JSON', { cause });
    }
    sinceValue = values.length > 0 ? 0 : sinceValue + chunk.length;
    if (sinceValue > maxValueBytes) throw new OversizedJsonValue();
    yield values.splice(0);
  }
  if (!parser.isEnded) throw new BrokenJson('The JSON ends early');
}

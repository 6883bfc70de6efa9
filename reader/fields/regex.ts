/** Builds a pattern from named parts. Each part is one unit, so `${PART}?` makes all of it optional and a `|` stays inside it. */
export function regex(text: TemplateStringsArray, ...parts: RegExp[]): RegExp {
  return new RegExp(String.raw(text, ...parts.map(({ source }) => `(?:${source})`)));
}

/** Matches any one of these, trying them in order. */
export const anyOf = (...parts: RegExp[]) => new RegExp(parts.map(({ source }) => source).join('|'));

/** The pattern with the `g` flag, to find or replace every match. */
export const everywhere = ({ source }: RegExp) => new RegExp(source, 'g');

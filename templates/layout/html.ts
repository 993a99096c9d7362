const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Html {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

// Only the type is exported, so `renderHtml` is the one way to make markup.
export type { Html };

type HtmlValue = string | Html | Html[];

function serializeValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value instanceof Html) return value.markup;
  return value.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every string value, for use in text and in quoted attributes. */
export function renderHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.reduce((markup, literal, index) => markup + serializeValue(values[index - 1] ?? '') + literal),
  );
}

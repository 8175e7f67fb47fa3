/** Markup that `html` inserts unchanged. Construct it directly only from text that no user has written. */
export class SafeHtml {
  constructor(readonly markup: string) {}
}

/** `false`, `null` and `undefined` render as nothing. */
export type HtmlContent = SafeHtml | string | number | false | null | undefined | HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (content instanceof SafeHtml) {
    return content.markup;
  }
  if (Array.isArray(content)) {
    return content.map(renderContent).join('');
  }
  const text = content === false ? '' : String(content ?? '');
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except `SafeHtml`. */
export function html(strings: TemplateStringsArray, ...values: HtmlContent[]): SafeHtml {
  return new SafeHtml(strings.map((string, index) => string + renderContent(values[index])).join(''));
}

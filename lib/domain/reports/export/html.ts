import escape from 'lodash/escape';

export type Html = { markup: string };

type HtmlValue = string | number | false | null | undefined | Html | HtmlValue[];

/** A template tag that escapes every value except other `html` results. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join('') };
}

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

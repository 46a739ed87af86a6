import escape from 'lodash/escape.js';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function textOf(value) {
  if (value instanceof Markup) return value.text;
  return Array.isArray(value) ? value.map(textOf).join('') : escape(value || '');
}

/**
 * A template tag. Every value is escaped, unless this tag made it, so what a person typed can never
 * become markup. A value that is false or missing is left out. The result has the HTML as `text`.
 */
export const markup = (parts, ...values) =>
  new Markup(parts.reduce((text, part, index) => text + textOf(values[index - 1]) + part));

/** For what a person typed, beside other words: it may run from right to left. */
export const typed = (text) => text && markup`<bdi>${text}</bdi>`;

export const aside = (content) => content && markup`<div class="aside">${content}</div>`;

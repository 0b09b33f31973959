import { compile } from 'html-to-text';

// Only tags that web shops write, so that "<5 mm" and "<name> here" are left as the text that they are.
const TAG =
  /<\/?(p|div|span|br|[uo]l|li|h[1-6]|b|i|u|strong|em|a|img|table|font|su[bp]|script|style)(\s+[\w-]+=[^<>]*)?\s*\/?>/i;
const ENTITY = /&(#\d+|#x[\da-f]+|[a-z]{2,8}\d*);/gi;

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'table', 'blockquote', 'hr'].map((selector) => ({
      selector,
      format: 'paragraph',
      options: { leadingLineBreaks: 2 },
    })),
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['th', 'td'].map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
  ],
});

/** A description as text. One that is HTML keeps its paragraphs and bullets. */
export function withoutHtml(description) {
  if (TAG.test(description))
    return convert(description)
      .replace(/ +$/gm, '')
      .replace(/\n\s*\n/g, '\n\n')
      .trim();
  return description.replace(ENTITY, (entity) => convert(entity));
}

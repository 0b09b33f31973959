// A leading apostrophe makes a spreadsheet show the rest as text. Text that already starts that way gets
// another, so that reading takes off exactly what writing put on.
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

export const guardText = (text) => (FORMULA_START.test(text) ? `'${text}` : text);

/** Trims a cell, and undoes the two ways in which programs force text: '=1 and ="0017". */
export function unguard(cell) {
  if (typeof cell !== 'string') return cell;
  const text = cell.trim();
  if (text[0] === "'" && FORMULA_START.test(text)) return text.slice(1);
  return text[0] === '=' ? text.replace(/^="([^"]*)"$/, '$1') : text;
}

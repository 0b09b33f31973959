import { listed } from '../../utils/format';

const NAMED_LINES = 2;

/** "Rigger Glove L, Hard Hat White and 3 more" */
export function namedLines(lines, { withQty } = {}) {
  const names = lines.map(({ qty, shortTitle }) => (withQty ? `${qty} × ${shortTitle}` : shortTitle));
  const more = names.length > NAMED_LINES ? [`${names.length - NAMED_LINES} more`] : [];
  return listed([...names.slice(0, NAMED_LINES), ...more]);
}

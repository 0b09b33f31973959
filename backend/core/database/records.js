/** Converts between a table's rows and records, whose lists, maps and flags are plain values. */
export function recordShape({ json = [], flags = [] }) {
  const convert = (fromJson, fromFlag) => (source) => {
    const result = { ...source };
    for (const name of json) if (source[name] !== undefined) result[name] = fromJson(source[name]);
    for (const name of flags) if (source[name] !== undefined) result[name] = fromFlag(source[name]);
    return result;
  };
  return { toRecord: convert(JSON.parse, Boolean), toRow: convert(JSON.stringify, Number) };
}

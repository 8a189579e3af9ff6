/**
 * Parses a number as people type it: `2,5`, `2.5`, `1 234,5` or `1,234.5`. A lone separator before
 * exactly three digits, as in `1,234`, is decimal only when it is the locale's `decimalSeparator`.
 */
export function parseNumber(text: string, decimalSeparator: string): number | null {
  const compact = text.replace(/[\s'’]/g, '').replace('−', '-');
  const separatorsByPreference = decimalSeparator === ',' ? [',', '.'] : ['.', ','];
  for (const separator of separatorsByPreference) {
    const value = parseWithSeparator(compact, separator);
    if (value !== null) {
      return value;
    }
  }
  return null;
}

function parseWithSeparator(text: string, decimalSeparator: string): number | null {
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';
  const integerPattern = `\\d*|[1-9]\\d{0,2}([${groupSeparator}]\\d{3})+`;
  if (
    !/\d/.test(text) ||
    !new RegExp(`^[+-]?(${integerPattern})([${decimalSeparator}]\\d*)?$`).test(text)
  ) {
    return null;
  }
  return Number(text.replaceAll(groupSeparator, '').replace(decimalSeparator, '.'));
}

import type { Option } from '@/components';
import type { ImportChoice, ImportParameter, ImportQuestion } from '@/core/api';
import type { Formatter } from '@/core/format';
import { isTranslationKey, translate } from '@/core/i18n';

/** The systems of the main parcel registries, by EPSG code. */
const COORDINATE_SYSTEMS = [
  ['25830', 'ETRS89 / UTM 30N'],
  ['25829', 'ETRS89 / UTM 29N'],
  ['25831', 'ETRS89 / UTM 31N'],
  ['25832', 'ETRS89 / UTM 32N'],
  ['3763', 'ETRS89 / Portugal TM06'],
  ['2154', 'RGF93 / Lambert-93'],
] as const;

/** Encodings differ only in these words; the rest of a passage would hide the difference. */
function listNonAsciiWords(passage: string): string[] {
  return passage.split(/[\s;,|"]+/).filter((word) => /[^ -~]/.test(word));
}

function describeChoice(
  parameter: ImportParameter,
  { answer, example }: ImportChoice,
  formatter: Formatter,
): Omit<Option<string>, 'value'> {
  switch (parameter) {
    case 'dateOrder':
      return {
        label: formatter.formatDate(example, 'medium'),
        description: translate(
          answer === 'day_first' ? 'imports.answers.dayFirst' : 'imports.answers.monthFirst',
        ),
      };
    case 'decimalSeparator':
      // Without grouping, which would be as ambiguous as the file.
      return {
        label: formatter.formatNumberInput(Number(example)),
        description: translate(
          answer === 'comma' ? 'imports.answers.decimalComma' : 'imports.answers.decimalPoint',
        ),
      };
    case 'encoding': {
      const key = `imports.encodings.${answer.toLowerCase().replace('-', '_')}`;
      return {
        label: listNonAsciiWords(example).join(' · ') || example,
        description: isTranslationKey(key) ? translate(key) : answer,
      };
    }
    default:
      return { label: answer, description: example === answer ? undefined : example };
  }
}

export function listAnswers(
  { parameter, choices }: ImportQuestion,
  formatter: Formatter,
): Option<string>[] {
  if (parameter === 'epsgCode') {
    return COORDINATE_SYSTEMS.map(([code, label]) => ({
      value: code,
      label,
      description: translate(`imports.epsg.regions.${code}`),
    }));
  }
  return choices.map((choice) => ({
    value: choice.answer,
    ...describeChoice(parameter, choice, formatter),
  }));
}

import { matchesSearch } from '@/core/format';

const MAX_SUGGESTION_COUNT = 8;

const COMMON_VARIETIES = [
  'Cabernet Sauvignon',
  'Merlot',
  'Tempranillo',
  'Chardonnay',
  'Syrah',
  'Grenache',
  'Sauvignon Blanc',
  'Pinot Noir',
  'Airén',
  'Albariño',
  'Aligoté',
  'Barbera',
  'Bobal',
  'Bonarda',
  'Cabernet Franc',
  'Carignan',
  'Carménère',
  'Chasselas',
  'Chenin Blanc',
  'Cinsault',
  'Gamay',
  'Garnacha',
  'Gewürztraminer',
  'Godello',
  'Grüner Veltliner',
  'Macabeo',
  'Malbec',
  'Mencía',
  'Meunier',
  'Monastrell',
  'Montepulciano',
  'Mourvèdre',
  'Muscat à Petits Grains',
  'Nebbiolo',
  'Petit Verdot',
  'Pinot Blanc',
  'Pinot Gris',
  'Pinotage',
  'Riesling',
  'Sangiovese',
  'Sémillon',
  'Shiraz',
  'Tannat',
  'Torrontés',
  'Touriga Franca',
  'Touriga Nacional',
  'Ugni Blanc',
  'Verdejo',
  'Viognier',
  'Zinfandel',
];

/** Returns the matches for `text`, the company's own varieties first. */
export function suggestVarieties(text: string, companyVarieties: string[]): string[] {
  return [...new Set([...companyVarieties, ...COMMON_VARIETIES])]
    .filter((name) => name !== '' && name !== text.trim() && matchesSearch(text, [name]))
    .slice(0, MAX_SUGGESTION_COUNT);
}

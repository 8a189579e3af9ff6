/** The accent colors offered for a company's public site. They do not follow the app's scheme. */
export const SITE_ACCENTS = [
  { name: 'wine', color: '#7A2238' },
  { name: 'terracotta', color: '#B04A26' },
  { name: 'ochre', color: '#946400' },
  { name: 'olive', color: '#5C6B22' },
  { name: 'forest', color: '#1B6B47' },
  { name: 'teal', color: '#0B6B75' },
  { name: 'blue', color: '#1B5FA8' },
  { name: 'navy', color: '#22346B' },
  { name: 'plum', color: '#6B2E7A' },
  { name: 'slate', color: '#39434D' },
] as const;

/** The colors of the miniature that illustrates each site theme. */
export const SITE_THEME_COLORS = {
  classic: { background: '#FBF7EF', text: '#2B2420' },
  modern: { background: '#FFFFFF', text: '#151A20' },
} as const;

export const REGISTER_VIEWS = ['records', 'copper', 'products'] as const;

export type RegisterView = (typeof REGISTER_VIEWS)[number];

export interface RegisterViewProps {
  search: string;
  onClearSearch(): void;
}

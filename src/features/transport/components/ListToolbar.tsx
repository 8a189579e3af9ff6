import type { ReactNode } from 'react';

import { ChipBar, contentWidthStyle, SearchField, Stack } from '@/components';
import { spacing } from '@/theme';

interface ListToolbarProps {
  search: string;
  searchPlaceholder: string;
  onSearchChange(search: string): void;
  /** The chips. */
  children: ReactNode;
}

export function ListToolbar({
  search,
  searchPlaceholder,
  onSearchChange,
  children,
}: ListToolbarProps) {
  return (
    <Stack style={[contentWidthStyle, { paddingBottom: spacing.md }]}>
      <SearchField value={search} onChange={onSearchChange} placeholder={searchPlaceholder} />
      <ChipBar>{children}</ChipBar>
    </Stack>
  );
}

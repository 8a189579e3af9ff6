import { createContext, type ReactNode, use } from 'react';

import { Stack } from './Stack';

/** True inside a `Screen` that uses a tablet's full width. */
export const WideScreenContext = createContext(false);

/** Two columns in a wide `Screen`; elsewhere `end` follows `start`. */
export function Columns({ start, end }: { start: ReactNode; end: ReactNode }) {
  const isWide = use(WideScreenContext);
  return (
    <Stack style={isWide && { flexDirection: 'row' }}>
      <Stack fills={isWide}>{start}</Stack>
      <Stack fills={isWide}>{end}</Stack>
    </Stack>
  );
}

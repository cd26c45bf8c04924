import type { PropsWithChildren } from 'react';

export function DataProvider({ children }: PropsWithChildren) {
  return children;
}

import type { ReactNode } from 'react';

export interface BoardSectionProps {
  /** The harvest year. */
  season: number;
  /** The board's section and season controls, which scroll with each list. */
  header: ReactNode;
}

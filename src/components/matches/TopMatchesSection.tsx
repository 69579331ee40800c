import type { Scan } from '../../types/scan';

export function TopMatchesSection(_props: { scan: Scan }): null {
  return null;
}

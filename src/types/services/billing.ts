import type { Entitlement } from '../billing';

export interface Billing {
  getEntitlement(): Promise<Entitlement>;
}

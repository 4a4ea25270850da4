// Reads the sign of a balance. The server computes the amount.

import type { Balance } from '../../services/api';

export function getBalanceDirection({ amount }: Balance): 'payable' | 'receivable' | 'zero' {
  if (Number(amount) === 0) return 'zero';
  return Number(amount) < 0 ? 'payable' : 'receivable';
}

export function getAbsoluteAmount({ amount }: Balance): string {
  return amount.replace('-', '');
}

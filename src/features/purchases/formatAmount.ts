import type { Formatter } from '@/src/core/formatter';
import { scaleAmount, type Amount } from '@/src/domain/doses';

/** Formats an amount below 1 l or 1 kg in millilitres or grams. */
export function formatAmount(amount: Amount, formatter: Formatter): string {
  const { value, unit } = scaleAmount(amount);
  const maxFractionDigits = unit === amount.measure ? 3 : 2;
  return formatter.formatQuantity(value, unit, maxFractionDigits);
}

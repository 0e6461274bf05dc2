import type { Day } from '@/src/core/dates';
import { Decimal } from '@/src/core/decimal';
import type { Purchase } from '@/src/domain/records';

interface MonthItem {
  type: 'month';
  key: string;
  firstDay: Day;
  totalPln: Decimal;
}

interface PurchaseItem {
  type: 'purchase';
  key: string;
  purchase: Purchase;
  isFirst: boolean;
  isLast: boolean;
}

export type PurchaseListItem = MonthItem | PurchaseItem;

/** Puts a header with the month's total before each month. `purchases` must be sorted by date. */
export function buildPurchaseListItems(purchases: readonly Purchase[]): PurchaseListItem[] {
  const items: PurchaseListItem[] = [];
  let header: MonthItem | undefined;
  for (const [index, purchase] of purchases.entries()) {
    const month = purchase.date.slice(0, 7);
    const isFirst = header?.key !== month;
    if (!header || isFirst) {
      header = { type: 'month', key: month, firstDay: `${month}-01`, totalPln: new Decimal(0) };
      items.push(header);
    }
    header.totalPln = header.totalPln.plus(purchase.pricePln);
    const isLast = !purchases[index + 1]?.date.startsWith(month);
    items.push({ type: 'purchase', key: purchase.id, purchase, isFirst, isLast });
  }
  return items;
}

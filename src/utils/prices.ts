import type { Currency } from '../api/generated';
import { CURRENCIES } from '../config/currencies';

const CENTS_PER_UNIT = 100;
// One or two digits after the last separator are cents. ",-" and ":-" mean no cents.
const CENTS_PATTERN = /([.,:])(\d{0,2}|-)$/;
// Plain digits, or groups of three with the same separator between them.
const UNITS_PATTERN = /^(?:\d*|[1-9]\d{0,2}([\s.,'’])\d{3}(?:\1\d{3})*)$/;

/** Returns the cents in "49,90", "49.90", "1 200", "1,200" or "1.200,50", or NaN. */
export function parsePriceCents(text: string): number {
  const amount = text.trim();
  const [suffix = '', decimalSeparator, cents = ''] =
    CENTS_PATTERN.exec(amount) ?? [];
  const units = amount.slice(0, amount.length - suffix.length);
  const isValid =
    /\d/.test(amount) &&
    UNITS_PATTERN.test(units) &&
    !(decimalSeparator && units.includes(decimalSeparator));
  return isValid
    ? Number(units.replace(/\D/g, '') + cents.replace('-', '').padEnd(2, '0'))
    : NaN;
}

/** "1200" or "49.90", as the price field shows it. */
export function formatPriceInput(priceCents: number): string {
  return (priceCents / CENTS_PER_UNIT).toFixed(
    priceCents % CENTS_PER_UNIT === 0 ? 0 : 2,
  );
}

/** "€49.90", "1,200 SEK" or "Free". */
export function formatPrice(price: {
  priceCents: number;
  currency: Currency;
}): string {
  if (price.priceCents === 0) {
    return 'Free';
  }
  const amount = formatPriceInput(price.priceCents).replace(
    /\B(?=(\d{3})+(?!\d))/g,
    ',',
  );
  const { symbol } = CURRENCIES[price.currency];
  return symbol ? symbol + amount : `${amount} ${price.currency}`;
}

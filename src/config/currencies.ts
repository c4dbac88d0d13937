import type { Currency } from '../api/generated';

interface CurrencyDetails {
  name: string;
  /** The TownSummary.country in which it is the default. */
  country?: string;
  /** Precedes the amount. Without it, the currency's code follows the amount. */
  symbol?: string;
}

export const CURRENCIES: Record<Currency, CurrencyDetails> = {
  EUR: { name: 'Euro', symbol: '€' },
  SEK: { name: 'Swedish krona', country: 'Sweden' },
  NOK: { name: 'Norwegian krone', country: 'Norway' },
  DKK: { name: 'Danish krone', country: 'Denmark' },
  GBP: { name: 'Pound sterling', country: 'United Kingdom', symbol: '£' },
  CHF: { name: 'Swiss franc', country: 'Switzerland' },
  PLN: { name: 'Polish złoty', country: 'Poland' },
  CZK: { name: 'Czech koruna', country: 'Czechia' },
  USD: { name: 'US dollar', country: 'United States', symbol: '$' },
  CAD: { name: 'Canadian dollar', country: 'Canada' },
  AUD: { name: 'Australian dollar', country: 'Australia' },
  NZD: { name: 'New Zealand dollar', country: 'New Zealand' },
};

export const CURRENCY_CODES = Object.keys(CURRENCIES) as Currency[];

export function getDefaultCurrency(country: string): Currency {
  return (
    CURRENCY_CODES.find(code => CURRENCIES[code].country === country) ?? 'EUR'
  );
}

import { formatFullDate, type Product } from '@rowrose/contract';

const COUNTRY_NAMES = new Map([['FR', 'France']]);

export function getCountryName(countryCode: string): string {
  return COUNTRY_NAMES.get(countryCode) ?? countryCode;
}

export function describeOrigin({ source, country, edition }: Product): string {
  if (country && edition)
    return `${getCountryName(country)}, edition of ${formatFullDate(edition)}`;
  return source === 'user' ? 'Your own product' : 'Generic product';
}

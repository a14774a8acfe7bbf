export const paymentMethods = ['card', 'transfer'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const cardIssuers = [
  'shinhan',
  'kookmin',
  'samsung',
  'lotte',
  'gwangju',
  'hyundai',
] as const;
export type CardIssuer = (typeof cardIssuers)[number];

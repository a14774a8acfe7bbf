import type { Link } from '@city-gas/contract/features/links';
import { i18n } from '../../i18n/i18n';

/** The number's nickname, or else its payer's name. */
export function getLinkName(link: Link): string {
  return link.nickname ?? i18n.t('links:homeOf', { name: link.payerName });
}

/** `어머니 댁 · 0012345678`: the subtitle of a screen that acts on one number. */
export function getLinkLabel(link: Link, separator = ' · '): string {
  return `${getLinkName(link)}${separator}${link.customerNo}`;
}

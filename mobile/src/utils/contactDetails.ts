import type { IconName } from '../types/iconName';

export const contactKinds = ['email', 'phone'] as const;

export type ContactKind = (typeof contactKinds)[number];

export const contactKindIcons: Record<ContactKind, IconName> = { email: 'mail', phone: 'call' };

const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;
const PHONE_PATTERN = /^\(?\+?[\d ()./-]+$/;
const MAX_EMAIL_LENGTH = 254;
const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_PHONE_DIGIT_COUNT = 15;

/** Removes what keyboards, address books and web pages add: invisible characters, typographic dashes, a URL scheme. */
export function normalizeContactDetail(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/^\s*(mailto|tel):/i, '')
    .trim();
}

export function isValidContactDetail(kind: ContactKind, text: string): boolean {
  const detail = normalizeContactDetail(text);
  if (kind === 'email') {
    return detail.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(detail);
  }
  const digitCount = detail.replace(/\D/g, '').length;
  return PHONE_PATTERN.test(detail) && digitCount >= MIN_PHONE_DIGIT_COUNT && digitCount <= MAX_PHONE_DIGIT_COUNT;
}

export function getContactKind(detail: string): ContactKind {
  return detail.includes('@') ? 'email' : 'phone';
}

/** Returns a `mailto:` or `tel:` URL. `detail` comes from another user, so it cannot add mail headers or dial codes. */
export function createContactUrl(detail: string): string {
  if (getContactKind(detail) === 'email') {
    return `mailto:${detail.split('@').map(encodeURIComponent).join('@')}`;
  }
  // In `+49 (0)30 …`, the trunk prefix in brackets must not be dialled.
  const number = detail.includes('+') ? detail.replace(/\(\s*0/, '') : detail;
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

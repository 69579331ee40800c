export interface SupportResource {
  name: string;
  /** It includes the number or address, so it is usable where `url` cannot open. */
  detail: string;
  kind: 'call' | 'text' | 'website';
  url: string;
}

export const CRISIS_LINES: SupportResource[] = [
  { name: 'US and Canada', detail: 'Call or text 988', kind: 'call', url: 'tel:988' },
  { name: 'UK and Ireland', detail: 'Samaritans: call 116 123', kind: 'call', url: 'tel:116123' },
  { name: 'Australia', detail: 'Lifeline: call 13 11 14', kind: 'call', url: 'tel:131114' },
  {
    name: 'Crisis Text Line (US)',
    detail: 'Text HOME to 741741',
    kind: 'text',
    url: 'sms:741741',
  },
  {
    name: 'Anywhere else',
    detail: 'findahelpline.com',
    kind: 'website',
    url: 'https://findahelpline.com',
  },
];

export const BODY_IMAGE_RESOURCES: SupportResource[] = [
  {
    name: 'Worry about how you look',
    detail: 'bddfoundation.org',
    kind: 'website',
    url: 'https://bddfoundation.org',
  },
  {
    name: 'Food and eating',
    detail: 'beateatingdisorders.org.uk',
    kind: 'website',
    url: 'https://www.beateatingdisorders.org.uk',
  },
];

import type { Recommendation } from '../types/matches';

/** The match as plain text for a stylist. It holds no score. */
export function formatMatchShareText({ title, reason, detail }: Recommendation): string {
  const sections = detail.map(({ heading, paragraphs, isOrdered }) =>
    [
      heading,
      ...paragraphs.map((text, index) => (isOrdered ? `${index + 1}. ${text}` : text)),
    ].join('\n'),
  );
  return [`${title}\n${reason}`, ...sections, 'Matched with Ovalo'].join('\n\n');
}

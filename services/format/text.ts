import type { Role } from '@/services/api/schema';

const ROLE_LABELS: Record<Role, string> = {
  responder: 'Responder',
  commander: 'Command',
  admin: 'Administrator',
};

const NAME_SUFFIX = /,?\s+(Jr|Sr|II|III|IV)\.?$/;

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}

/** The first code point of the first and the last word. */
export function getInitials(name: string): string {
  const words = splitWords(name.replace(NAME_SUFFIX, ''));
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords.map((word) => [...word][0]?.toLocaleUpperCase()).join('');
}

/** The family name, which is how crews address each other. Rosters also write "Cho, Dana". */
export function getShortName(name: string): string {
  const [beforeComma = ''] = name.replace(NAME_SUFFIX, '').split(',');
  return splitWords(beforeComma).at(-1) ?? name;
}

export function formatRole(role: Role): string {
  return ROLE_LABELS[role];
}

/** "1 message", "2 messages". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Whether every word of `query` occurs in `fields`, ignoring case and accents. */
export function matchesSearch(query: string, fields: readonly string[]): boolean {
  const searchedText = normalizeForSearch(fields.join(' '));
  return splitWords(normalizeForSearch(query)).every((word) => searchedText.includes(word));
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

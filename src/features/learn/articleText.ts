export interface ArticleBlock {
  kind: 'heading' | 'paragraph' | 'bullet' | 'step';
  text: string;
  /** The number that the author typed before a step. */
  number?: string;
}

const WORDS_PER_MINUTE = 150;

function parseLine(line: string): ArticleBlock {
  const [, marker = '', text = line] = /^(#{1,3}|[-*•]|[0-9०-९]{1,2}[.)])\s+(.+)$/.exec(line) ?? [];
  if (!marker) return { kind: 'paragraph', text };
  if (marker.startsWith('#')) return { kind: 'heading', text };
  if (marker.length === 1) return { kind: 'bullet', text };
  return { kind: 'step', text, number: marker.slice(0, -1) };
}

/** Each non-blank line of `body` is one block. Anything but a line's marker is literal text. */
export function parseArticle(body: string): ArticleBlock[] {
  return body
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map(parseLine);
}

export function estimateReadingMinutes(body: string): number {
  return Math.ceil(body.trim().split(/\s+/).length / WORDS_PER_MINUTE);
}

/** Keeps a flight number, phone number, email address or IBAN in order inside Arabic text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

export function isolateRtl(text: string): string {
  return `\u2067${text}\u2069`;
}

/** Lays out users' text in its own direction, without reordering the text around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Removes the zero-width and bidirectional control characters that pasted text carries. */
export function removeDirectionMarks(text: string): string {
  return text.replace(
    /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g,
    '',
  );
}

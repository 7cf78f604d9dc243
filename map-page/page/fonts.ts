/** The two weights of Plus Jakarta Sans that page.css declares. */
export const TEXT_FONT = 'JakartaText';
export const STRONG_FONT = 'JakartaStrong';

/** A canvas draws with a fallback font, for good, unless its own has loaded first. */
export async function loadFonts(): Promise<void> {
  await Promise.all([TEXT_FONT, STRONG_FONT].map((font) => document.fonts.load(`12px ${font}`)));
}

/** The whole map page as one string. `npm run map:build` writes it. */
export const mapPageHtml: string;

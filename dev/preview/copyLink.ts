const NOTICE_DURATION_MS = 3000;

/** Stands in for the share sheet: copies `url`, and shows it for a moment. */
export async function copyLink(url: string): Promise<void> {
  await navigator.clipboard.writeText(url);
  const notice = document.createElement('output');
  notice.className = 'copied-link';
  notice.textContent = `Copied ${url}`;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

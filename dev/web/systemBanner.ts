const BANNER_DURATION_MS = 6_000;

/** Stands in for what a phone shows outside the app. With path, the banner is a link to it. */
export function showSystemBanner(
  title: string,
  body: string,
  path?: string,
): void {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const banner = document.createElement('a');
  banner.className = 'system-banner';
  banner.append(heading, `\n${body}`);
  if (path !== undefined) {
    banner.href = `/${path}`;
  }
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export function removeSystemBanners(): void {
  document
    .querySelectorAll('.system-banner')
    .forEach(banner => banner.remove());
}

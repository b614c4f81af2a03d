import type { Browser } from 'playwright-core';

const SVG_CONTENTS = {
  logo: `<rect width="40" height="40" fill="#14284B"/>
  <path d="M20 7l4 9 9 1-7 6 2 10-8-5-8 5 2-10-7-6 9-1z" fill="#FFD34D"/>`,
  portrait: `<rect width="40" height="40" fill="#2E7D6B"/><ellipse cx="20" cy="42" rx="16" ry="14" fill="#F2F2F2"/>
  <circle cx="20" cy="18" r="9" fill="#C68A5E"/><path d="M11 16a9 9 0 0 1 18 0h5v1H11z" fill="#14284B"/>`,
};

/** A team logo or a player photo, as a PNG of 800 × 800 pixels. */
export async function renderSampleImage(
  browser: Browser,
  name: keyof typeof SVG_CONTENTS,
): Promise<Buffer> {
  const page = await browser.newPage({ viewport: { width: 800, height: 800 } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 40 40">${SVG_CONTENTS[name]}</svg>`,
  );
  const image = await page.screenshot();
  await page.close();
  return image;
}

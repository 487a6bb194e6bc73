// Renders every icon from assets/images/mark.svg. Usage: npx tsx scripts/renderIcons.ts
import { chromium } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from '@test/chromium';
import { readFileSync } from 'node:fs';

const BACKGROUND_COLOR = '#00201C';

// markPct keeps the mark inside the safe zone of each platform's mask.
const ICONS = [
  { path: 'assets/images/icon.png', size: 1024, markPct: 74, isOpaque: true },
  { path: 'assets/images/adaptive-icon.png', size: 1024, markPct: 52, isOpaque: false },
  { path: 'assets/images/splash-icon.png', size: 512, markPct: 100, isOpaque: false },
  { path: 'assets/images/favicon.png', size: 96, markPct: 88, isOpaque: true },
  { path: 'public/icon-192.png', size: 192, markPct: 74, isOpaque: true },
  { path: 'public/icon-512.png', size: 512, markPct: 74, isOpaque: true },
];

async function renderIcons() {
  const mark = readFileSync('assets/images/mark.svg', 'utf8');
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const { path, size, markPct, isOpaque } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; }
      body { background: ${isOpaque ? BACKGROUND_COLOR : 'none'}; }
      svg { width: ${markPct}vw; }
    </style>${mark}`);
    await page.screenshot({ path, omitBackground: !isOpaque });
  }
  await browser.close();
}

void renderIcons();

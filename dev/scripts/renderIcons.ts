// Renders assets/images from assets/logo.svg. Run: npx tsx dev/scripts/renderIcons.ts
import { gradients } from '@/constants/theme';
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const GRADIENT = `linear-gradient(135deg, ${gradients.capture.join(', ')})`;

interface IconSpecification {
  fileName: string;
  sizePx: number;
  logoPercent: number;
  background: string;
  cornerRadiusPercent?: number;
}

// An Android launcher shows the middle two thirds of an adaptive icon, so its logo is smaller.
const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sizePx: 1024, logoPercent: 62, background: GRADIENT },
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoPercent: 42, background: GRADIENT },
  { fileName: 'monochrome-icon.png', sizePx: 1024, logoPercent: 42, background: 'none' },
  { fileName: 'notification-icon.png', sizePx: 96, logoPercent: 90, background: 'none' },
  {
    fileName: 'splash-icon.png',
    sizePx: 512,
    logoPercent: 62,
    background: GRADIENT,
    cornerRadiusPercent: 28,
  },
];

function createIconHtml(icon: IconSpecification, logoSvg: string): string {
  return `<body style="margin: 0">
    <div style="height: 100vh; display: grid; place-items: center; background: ${icon.background};
      border-radius: ${icon.cornerRadiusPercent ?? 0}%">
      <div style="display: flex; width: ${icon.logoPercent}%">${logoSvg}</div>
    </div>
  </body>`;
}

async function renderIcons(): Promise<void> {
  const logoSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
      await page.setContent(createIconHtml(icon, logoSvg));
      const outputPath = path.join(ASSETS_DIRECTORY, 'images', icon.fileName);
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();

import {chromium} from '@playwright/test';
import type {Page} from '@playwright/test';
import playwrightConfig from '../../playwright.config';
import {THEMES} from '../../styles/theme';
import type {ColorName} from '../../styles/theme';
import {iconSvg, writeAsset} from './assetFiles';

const COLOR_CATALOG = 'ios/Shared/Colors.xcassets';
const ICON_SET = 'ios/Magamkok/Images.xcassets/AppIcon.appiconset';
const LOGO_SET = 'ios/Magamkok/Images.xcassets/AppLogo.imageset';

const COLOR_SETS: Record<string, ColorName> = {
  ThemeBackground: 'background',
  ThemeCampaign: 'campaign',
  ThemeDanger: 'danger',
  ThemePrimary: 'primary',
  ThemeSecondaryText: 'secondaryText',
  ThemeSponsorship: 'sponsorship',
  ThemeSurface: 'surface',
  ThemeText: 'text',
  ThemeWedding: 'wedding',
};

function writeContents(directory: string, contents: object): void {
  const info = {author: 'xcode', version: 1};
  writeAsset(
    `${directory}/Contents.json`,
    `${JSON.stringify({...contents, info}, null, 2)}\n`,
  );
}

function buildColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map(
    index => `0x${hexColor.slice(index, index + 2).toUpperCase()}`,
  );
  return {
    'color-space': 'srgb',
    components: {alpha: '1.000', blue, green, red},
  };
}

function writeColorSets(): void {
  writeContents(COLOR_CATALOG, {});
  for (const [setName, colorName] of Object.entries(COLOR_SETS)) {
    writeContents(`${COLOR_CATALOG}/${setName}.colorset`, {
      colors: [
        {color: buildColor(THEMES.light.colors[colorName]), idiom: 'universal'},
        {
          appearances: [{appearance: 'luminosity', value: 'dark'}],
          color: buildColor(THEMES.dark.colors[colorName]),
          idiom: 'universal',
        },
      ],
    });
  }
}

async function renderIcon(
  page: Page,
  size: number,
  shape: 'square' | 'rounded',
): Promise<Buffer> {
  const radius = shape === 'rounded' ? '22%' : '0';
  await page.setViewportSize({width: size, height: size});
  await page.setContent(
    `<style>body {margin: 0} svg {display: block; border-radius: ${radius}}</style>${iconSvg}`,
  );
  // The App Store rejects an icon that has an alpha channel.
  return page.screenshot({omitBackground: shape === 'rounded'});
}

async function writeImageSets(page: Page): Promise<void> {
  writeAsset(`${ICON_SET}/icon.png`, await renderIcon(page, 1024, 'square'));
  writeContents(ICON_SET, {
    images: [
      {
        filename: 'icon.png',
        idiom: 'universal',
        platform: 'ios',
        size: '1024x1024',
      },
    ],
  });

  const images = [];
  for (const scale of [2, 3]) {
    const filename = `logo@${scale}x.png`;
    writeAsset(
      `${LOGO_SET}/${filename}`,
      await renderIcon(page, 96 * scale, 'rounded'),
    );
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  writeContents(LOGO_SET, {images});
}

export async function writeIosAssets(): Promise<void> {
  writeColorSets();
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    await writeImageSets(await browser.newPage());
  } finally {
    await browser.close();
  }
}

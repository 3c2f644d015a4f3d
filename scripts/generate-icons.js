// Renders the launcher icons and launch screen images from assets/mark.svg.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const PROJECT_ROOT = path.dirname(__dirname);
const MARK_PATH = path.join(PROJECT_ROOT, 'assets/mark.svg');
const ANDROID_DIRECTORY = path.join(PROJECT_ROOT, 'android/app/src/main/res');
const IOS_DIRECTORY = path.join(PROJECT_ROOT, 'ios/Pestmark/Images.xcassets');

const BRAND_COLOR = '#085CA7';
const LAUNCH_MARK_SIZE = 128;
const ICON_MARK_RATIO = 0.76;

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_LEGACY_ICON = {
  resourceType: 'mipmap',
  size: 48,
  markSize: 48 * ICON_MARK_RATIO,
  background: BRAND_COLOR,
};
const ANDROID_IMAGES = [
  { ...ANDROID_LEGACY_ICON, name: 'ic_launcher', cornerRadius: 8 },
  { ...ANDROID_LEGACY_ICON, name: 'ic_launcher_round', cornerRadius: 24 },
  // Launchers crop an adaptive icon's 108 dp layer to its central 72 dp.
  {
    resourceType: 'mipmap',
    name: 'ic_launcher_foreground',
    size: 108,
    markSize: 72 * ICON_MARK_RATIO,
  },
  // The SplashScreen API crops a 288 dp image to a 192 dp circle.
  {
    resourceType: 'drawable',
    name: 'launch_mark',
    size: 288,
    markSize: LAUNCH_MARK_SIZE,
  },
];

function listAndroidImages() {
  return Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    ANDROID_IMAGES.map(({ resourceType, name, ...layout }) => ({
      ...layout,
      scale,
      outputPath: path.join(
        ANDROID_DIRECTORY,
        `${resourceType}-${density}`,
        `${name}.png`,
      ),
    })),
  );
}

function readImageSet(name) {
  const directory = path.join(IOS_DIRECTORY, name);
  const contents = fs.readFileSync(path.join(directory, 'Contents.json'));
  return JSON.parse(contents).images.map(({ filename, scale, size }) => ({
    size,
    scale: parseFloat(scale),
    outputPath: path.join(directory, filename),
  }));
}

function listIosImages() {
  const icons = readImageSet('AppIcon.appiconset').map(image => {
    const size = parseFloat(image.size);
    const markSize = size * ICON_MARK_RATIO;
    return { ...image, size, markSize, background: BRAND_COLOR };
  });
  const launchMarks = readImageSet('LaunchMark.imageset').map(image => ({
    ...image,
    size: LAUNCH_MARK_SIZE,
    markSize: LAUNCH_MARK_SIZE,
  }));
  return [...icons, ...launchMarks];
}

/**
 * Returns a page with a white shield whose target is transparent, so that one
 * image serves any background and Android's monochrome layer.
 */
function buildHtml({
  size,
  scale,
  markSize,
  background = 'none',
  cornerRadius = 0,
}) {
  const offset = (size - markSize) / 2;
  return `
    <style>#shield { fill: white } #target { color: black }</style>
    <svg id="image" width="${size * scale}" viewBox="0 0 ${size} ${size}">
      <mask id="mark">
        <svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}">
          ${fs.readFileSync(MARK_PATH, 'utf8')}
        </svg>
      </mask>
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${background}" />
      <rect width="100%" height="100%" fill="white" mask="url(#mark)" />
    </svg>`;
}

async function generateIcons() {
  const executablePath = execFileSync('which', ['chromium']).toString().trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    for (const image of [...listAndroidImages(), ...listIosImages()]) {
      await page.setContent(buildHtml(image));
      // Chromium writes no alpha channel for an opaque image, which the App
      // Store requires of icons.
      await page
        .locator('#image')
        .screenshot({ path: image.outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

generateIcons();

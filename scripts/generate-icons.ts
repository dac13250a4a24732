// Renders the app icons and the splash image from the SVG files in assets/.
import sharp from 'sharp';

const TRANSPARENT = '#00000000';

const ICONS = [
  { path: 'assets/icon.png', size: 1024, margin: 128, background: '#FFE9D6' },
  // Android masks an adaptive icon to its central 61%.
  { path: 'assets/adaptive-icon.png', size: 1024, margin: 240, background: TRANSPARENT },
  {
    source: 'assets/capsule-monochrome.svg',
    path: 'assets/monochrome-icon.png',
    size: 1024,
    margin: 240,
    background: TRANSPARENT,
  },
  { path: 'assets/splash.png', size: 512, margin: 16, background: TRANSPARENT },
  { path: 'dev/public/favicon.png', size: 64, margin: 0, background: TRANSPARENT },
];

async function generateIcons(): Promise<void> {
  for (const { source = 'assets/capsule.svg', path, size, margin, background } of ICONS) {
    await sharp(source)
      .resize(size - 2 * margin)
      .flatten(background !== TRANSPARENT && { background })
      .extend({ top: margin, right: margin, bottom: margin, left: margin, background })
      .toFile(path);
  }
}

void generateIcons();

import sharp from 'sharp';
import {
  getMarkTransform,
  MARK_PATH,
  MARK_SIZE,
  TILE_MARK_SCALE,
} from '../components/brand/markGeometry';
import { colors } from '../lib/theme';

const IMAGE_SIZE_PX = 1024;

interface IconSpec {
  outputPath: string;
  markScale: number;
  isOpaque: boolean;
}

const ICON_SPECS: IconSpec[] = [
  // The App Store rejects an icon that has an alpha channel.
  { outputPath: 'assets/icon.png', markScale: TILE_MARK_SCALE, isOpaque: true },
  // Android launchers can crop everything outside a circle of 61% of the image's width.
  { outputPath: 'assets/adaptive-icon.png', markScale: 0.56, isOpaque: false },
  { outputPath: 'assets/splash-icon.png', markScale: 0.8, isOpaque: false },
];

async function renderIcon({ outputPath, markScale, isOpaque }: IconSpec): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}"
    width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}">
    <path d="${MARK_PATH}" transform="${getMarkTransform(markScale)}" fill="${colors.cream}" />
  </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(isOpaque && { background: colors.sage })
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

void Promise.all(ICON_SPECS.map(renderIcon));

import { createHash } from 'node:crypto';
import type { Discipline } from '@crewfolk/contract/disciplines';
import sharp from 'sharp';
import * as camera from './motifs/camera';
import * as fashion from './motifs/fashion';
import * as graphic from './motifs/graphic';
import * as music from './motifs/music';
import { drawPortrait } from './motifs/portrait';
import * as stage from './motifs/stage';
import { CANVAS_SIZE, drawRect, type Motif, type Palette, type RandomInteger } from './motifs/svg';

type NonEmptyArray<Item> = readonly [Item, ...Item[]];

const PALETTES: NonEmptyArray<Palette> = [
  { base: '#14B8A6', shade: '#0F4C55', dark: '#0A1F2B', accent: '#FDE047', light: '#ECFDF5' },
  { base: '#EC4899', shade: '#5B1478', dark: '#26093D', accent: '#FDBA74', light: '#FDF2F8' },
  { base: '#0EA5E9', shade: '#1E3A8A', dark: '#141238', accent: '#A7F3D0', light: '#F0F9FF' },
  { base: '#F97316', shade: '#9D2463', dark: '#35102F', accent: '#FDE68A', light: '#FFF7ED' },
  { base: '#8B5CF6', shade: '#312E81', dark: '#15113A', accent: '#67E8F9', light: '#F5F3FF' },
  { base: '#F43F5E', shade: '#701A1E', dark: '#2B0B12', accent: '#FEC89A', light: '#FFF1F2' },
  { base: '#5FA55A', shade: '#14532D', dark: '#0A2419', accent: '#FDB5B0', light: '#FEFCE8' },
  { base: '#4361EE', shade: '#27187E', dark: '#100B36', accent: '#FF9B85', light: '#FFF4E6' },
  { base: '#E9A115', shade: '#A63F12', dark: '#33170B', accent: '#9BF0E1', light: '#FFFBEB' },
  { base: '#52739B', shade: '#1E293B', dark: '#0B1120', accent: '#FBBF24', light: '#F8FAFC' },
  { base: '#C04BE0', shade: '#4C1D95', dark: '#1E0B3E', accent: '#D9F99D', light: '#FAF5FF' },
];

const MOTIFS: Record<Discipline, NonEmptyArray<Motif>> = {
  artist: [graphic.drawVases, graphic.drawTiles, stage.drawRibbons, graphic.drawPlants, music.drawRings],
  designer: [graphic.drawTiles, graphic.drawPoster, fashion.drawSwatches, music.drawRings, graphic.drawBook],
  filmmaker: [
    camera.drawFilmStrip,
    camera.drawSkyline,
    camera.drawClapperboard,
    stage.drawSpotlights,
    camera.drawViewfinder,
  ],
  musician: [music.drawWaveform, music.drawRecord, stage.drawSpotlights, music.drawFaders, music.drawRings],
  photographer: [
    camera.drawMountains,
    camera.drawSeascape,
    camera.drawSkyline,
    camera.drawArchway,
    camera.drawViewfinder,
  ],
  dancer: [
    stage.drawSoloDancer,
    stage.drawRibbons,
    stage.drawDanceCrew,
    music.drawRings,
    stage.drawMotionTrail,
  ],
  editor: [camera.drawTimeline, camera.drawFilmStrip, camera.drawColorWheels, music.drawWaveform],
  choreographer: [
    stage.drawDanceCrew,
    music.drawRings,
    stage.drawMotionTrail,
    stage.drawRibbons,
    stage.drawSpotlights,
  ],
  makeup_artist: [fashion.drawEye, fashion.drawLipsticks, fashion.drawLips, fashion.drawSwatches],
  stylist: [fashion.drawDress, fashion.drawTextile, fashion.drawJacket, fashion.drawSwatches],
  illustrator: [
    graphic.drawCat,
    graphic.drawPlants,
    camera.drawSkyline,
    graphic.drawBook,
    camera.drawSeascape,
  ],
  writer: [graphic.drawBook, graphic.drawPenNib, graphic.drawManuscript, graphic.drawPoster],
};

function hashText(text: string): number {
  return createHash('sha256').update(text).digest().readUInt32BE(0);
}

function createRandomInteger(seed: string): RandomInteger {
  let callCount = 0;
  return (min, max): number => {
    callCount += 1;
    return min + (hashText(`${seed}:${callCount}`) % (max - min + 1));
  };
}

/** Hashes `seed` so that consecutive numeric suffixes produce consecutive indexes. */
function getVariantIndex(seed: string): number {
  const prefix = seed.replace(/\d{1,6}$/, '');
  return hashText(prefix) + Number(seed.slice(prefix.length));
}

function selectCyclic<Item>(items: NonEmptyArray<Item>, index: number): Item {
  return items[index % items.length] ?? items[0];
}

/**
 * Renders a 720x720 JPEG that is deterministic for `discipline` and `seed`.
 * Seeds with consecutive numeric suffixes (`meera-0`, `meera-1`) cycle through motifs and palettes,
 * so adjacent images in a portfolio differ in both.
 */
function renderMotif(motifs: NonEmptyArray<Motif>, seed: string): Promise<Buffer> {
  const variantIndex = getVariantIndex(seed);
  const palette = selectCyclic(PALETTES, variantIndex);
  const drawMotif = selectCyclic(motifs, variantIndex);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    <linearGradient id="background" x2="0.6" y2="1">
      <stop stop-color="${palette.base}"/><stop offset="1" stop-color="${palette.shade}"/>
    </linearGradient>
    ${drawRect(0, 0, CANVAS_SIZE, CANVAS_SIZE, 'url(#background)')}
    ${drawMotif(palette, createRandomInteger(seed)).join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 86, chromaSubsampling: '4:4:4' }).toBuffer();
}

export function renderArtwork(discipline: Discipline, seed: string): Promise<Buffer> {
  return renderMotif(MOTIFS[discipline], seed);
}

export function renderPortrait(seed: string): Promise<Buffer> {
  return renderMotif([drawPortrait], seed);
}

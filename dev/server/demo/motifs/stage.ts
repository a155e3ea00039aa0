import {
  addAlpha,
  applyTransform,
  centerElements,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  repeatElements,
  strokePath,
  type Palette,
  type RandomInteger,
} from './svg';

export function drawRibbons({ dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  const amplitude = randomInt(380, 680);
  return [
    drawCircle(randomInt(160, 560), randomInt(160, 280), randomInt(90, 140), addAlpha(dark, 0.35)),
    centerElements(randomInt(-60, 60), [
      repeatElements(12, (index) => {
        const offset = index * 24 - 132;
        const curve = `M-540 ${offset * 2}C-120 ${offset - amplitude} 120 ${amplitude + offset} 540 ${-offset * 2}`;
        return strokePath(curve, addAlpha(index % 3 ? accent : light, 1 - index * 0.06), 18 - index);
      }),
    ]),
  ];
}

function drawLightBeams({ dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  return [
    drawRect(0, 610, 720, 110, addAlpha(dark, 0.6)),
    repeatElements(3, (index) =>
      fillPath(
        `M${index * 270 + randomInt(20, 140)} 0h24L570 635H150Z`,
        addAlpha(index % 2 ? light : accent, 0.28),
      ),
    ),
    drawEllipse(360, 635, 260, 46, accent),
  ];
}

export function drawSpotlights(palette: Palette, randomInt: RandomInteger): string[] {
  return [
    ...drawLightBeams(palette, randomInt),
    strokePath('M360 320V600M300 642L360 600L420 642', palette.dark, 12),
    applyTransform(`rotate(${randomInt(-55, 55)} 360 320)`, [
      drawRect(346, 250, 28, 120, palette.dark, 12),
      drawCircle(360, 232, 34, palette.dark),
      strokePath('M330 240H390', palette.light, 6),
    ]),
  ];
}

/** Draws a randomly posed figure with its supporting foot at the origin, in the inherited `currentColor`. */
function drawFigure(randomInt: RandomInteger): string {
  const drawLimb = (origin: string, angle: number, bend: number, length: number, width: number): string =>
    applyTransform(`translate(${origin}) rotate(${angle})`, [
      strokePath(`M0 0V${length}`, 'currentColor', width),
      applyTransform(`translate(0 ${length}) rotate(${bend})`, [
        strokePath(`M0 0V${length}`, 'currentColor', width * 0.78),
      ]),
    ]);
  return applyTransform(`scale(${randomInt(0, 1) ? 1 : -1} 1)`, [
    strokePath('M-6 -215L-34 -112', 'currentColor', 44),
    strokePath('M-34 -112L0 -8H-22', 'currentColor', 33),
    drawLimb('10 -215', randomInt(-110, -45), randomInt(10, 100), 106, 44),
    applyTransform(`translate(0 -215) rotate(${randomInt(-24, 8)})`, [
      fillPath('M-30 6Q-22 -60 -44 -132Q0 -156 44 -132Q22 -60 32 6Z', 'currentColor'),
      drawCircle(0, -184, 32, 'currentColor'),
      drawLimb('-34 -126', randomInt(60, 130), randomInt(10, 65), 76, 27),
      drawLimb('34 -126', randomInt(-145, -95), randomInt(-50, 10), 76, 27),
    ]),
  ]);
}

function positionFigure(figure: string, x: number, scale: number, color: string): string {
  return `<g color="${color}" transform="translate(${x} 630) scale(${scale})">${figure}</g>`;
}

export function drawSoloDancer(palette: Palette, randomInt: RandomInteger): string[] {
  return [
    ...drawLightBeams(palette, randomInt),
    positionFigure(drawFigure(randomInt), 360, 1.05, palette.dark),
  ];
}

export function drawDanceCrew({ dark, accent }: Palette, randomInt: RandomInteger): string[] {
  return [
    drawCircle(360, 400, 330, addAlpha(accent, 0.2)),
    drawCircle(360, 400, randomInt(230, 280), accent),
    drawRect(0, 630, 720, 90, dark),
    repeatElements(3, (index) =>
      positionFigure(drawFigure(randomInt), 150 + index * 210, index === 1 ? 0.85 : 0.62, dark),
    ),
  ];
}

export function drawMotionTrail({ dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  const figure = drawFigure(randomInt);
  return [
    drawEllipse(360, 644, 270, 24, addAlpha(dark, 0.45)),
    repeatElements(3, (index) =>
      positionFigure(figure, 250 + index * 66, 1.08, addAlpha(accent, 0.15 + index * 0.2)),
    ),
    positionFigure(figure, 448, 1.08, light),
  ];
}

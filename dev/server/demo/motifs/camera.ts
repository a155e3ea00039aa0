import {
  addAlpha,
  applyTransform,
  centerElements,
  drawCircle,
  drawInset,
  drawRect,
  fillPath,
  repeatElements,
  strokeCircle,
  strokePath,
  type Palette,
  type RandomInteger,
} from './svg';

function drawSun(x: number, y: number, radius: number, color: string): string {
  return drawCircle(x, y, radius * 1.5, addAlpha(color, 0.16)) + drawCircle(x, y, radius, color);
}

export function drawMountains({ base, dark, accent }: Palette, randomInt: RandomInteger): string[] {
  return [
    drawSun(randomInt(160, 560), randomInt(220, 280), randomInt(70, 110), accent),
    repeatElements(4, (layerIndex) => {
      const ridge = repeatElements(
        8,
        (index) =>
          `L${index * 120 - randomInt(0, 60)} ${400 + layerIndex * 85 - ((index + layerIndex) % 2) * randomInt(40, 130)}`,
      );
      const outline = `M-60 720${ridge}V720Z`;
      return [fillPath(outline, base), fillPath(outline, addAlpha(dark, 0.34 + layerIndex * 0.22))];
    }),
  ];
}

export function drawSeascape({ shade, dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  const sunX = randomInt(0, 1) ? randomInt(170, 250) : randomInt(470, 550);
  return [
    drawSun(sunX, randomInt(270, 380), 105, accent),
    drawRect(0, 420, 720, 300, shade),
    repeatElements(9, (index) => {
      const width = randomInt(90, 260);
      return drawRect(sunX - width / 2, 438 + index * 30, width, 10, addAlpha(accent, 0.9 - index * 0.09), 5);
    }),
    applyTransform(`translate(${720 - sunX} ${randomInt(470, 530)})`, [
      fillPath('M0 -12V-220Q84 -120 92 -12ZM-12 -12V-170L-84 -12Z', light),
      fillPath('M-104 0H110L72 38H-72Z', dark),
    ]),
  ];
}

export function drawSkyline({ shade, dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  return [
    drawSun(randomInt(140, 580), randomInt(190, 260), 84, light),
    repeatElements(9, (index) => drawRect(index * 80, randomInt(270, 420), 80, 450, shade)),
    repeatElements(6, (buildingIndex) => {
      const x = buildingIndex * 122;
      const y = randomInt(340, 540);
      return [
        drawRect(x, y, 110, 380, dark),
        repeatElements(24, (index) =>
          drawRect(
            x + 18 + (index % 3) * 29,
            y + 24 + Math.floor(index / 3) * 44,
            16,
            22,
            randomInt(0, 2) ? shade : accent,
          ),
        ),
      ];
    }),
  ];
}

function drawScene(palette: Palette, randomInt: RandomInteger): string[] {
  const drawMotif = [drawMountains, drawSeascape, drawSkyline][randomInt(0, 2)] ?? drawMountains;
  return drawMotif(palette, randomInt);
}

export function drawArchway(palette: Palette, randomInt: RandomInteger): string[] {
  const arch = 'M150 640V310Q150 170 290 120Q340 100 360 70Q380 100 430 120Q570 170 570 310V640Z';
  return [
    ...drawScene(palette, randomInt),
    fillPath(`M0 0V720H720V0Z${arch}`, palette.accent),
    strokePath(arch, palette.light, 20),
    drawRect(0, 640, 720, 80, palette.dark),
  ];
}

export function drawViewfinder(palette: Palette, randomInt: RandomInteger): string[] {
  return [
    ...drawMountains(palette, randomInt),
    strokePath('M260 60V660M460 60V660M60 260H660M60 460H660', addAlpha(palette.light, 0.3), 2),
    repeatElements(4, (index) =>
      centerElements(index * 90, [strokePath('M-300 -210V-300H-210M0 -16V-40', palette.light, 9)]),
    ),
  ];
}

export function drawFilmStrip(palette: Palette, randomInt: RandomInteger): string[] {
  return [
    centerElements(randomInt(-22, 22), [
      drawRect(-560, -230, 1120, 460, palette.dark),
      repeatElements(3, (index) =>
        drawInset(index * 424 - 624, -155, 400, 310, drawScene(palette, randomInt)),
      ),
      repeatElements(18, (index) =>
        [-210, 176].map((y) => drawRect(index * 60 - 525, y, 30, 34, palette.light, 6)),
      ),
    ]),
  ];
}

export function drawClapperboard({ dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  const clapstick = [
    drawRect(0, 0, 440, 60, dark, 8),
    repeatElements(4, (index) => fillPath(`M${50 + index * 104} 0h52l-34 60h-52Z`, light)),
  ];
  return [
    drawSun(360, 360, 290, accent),
    centerElements(randomInt(-12, 14), [
      drawRect(-220, -60, 440, 260, dark, 18),
      applyTransform('translate(-220 -90)', clapstick),
      applyTransform(`translate(-220 -154) rotate(${randomInt(-22, -10)} 0 60)`, clapstick),
      strokePath('M-180 50H180M-180 130H180M-60 50V130M60 50V130', light, 5),
    ]),
  ];
}

export function drawTimeline(palette: Palette, randomInt: RandomInteger): string[] {
  const { base, dark, accent, light } = palette;
  const playheadX = randomInt(160, 560);
  return [
    drawInset(0, 0, 720, 400, drawScene(palette, randomInt)),
    drawRect(0, 400, 720, 320, dark),
    repeatElements(24, (index) => drawRect(14 + index * 30, 420, 3, index % 4 ? 10 : 22, light)),
    ...[accent, base, addAlpha(light, 0.4)].map((color, trackIndex) =>
      repeatElements(5, (index) =>
        drawRect(index * 170 - trackIndex * 50, 470 + trackIndex * 76, randomInt(100, 162), 60, color, 10),
      ),
    ),
    strokePath(`M${playheadX} 420V720`, light, 6),
    drawCircle(playheadX, 420, 16, light),
  ];
}

export function drawColorWheels(palette: Palette, randomInt: RandomInteger): string[] {
  const { base, shade, dark, accent, light } = palette;
  return [
    drawInset(0, 0, 720, 450, drawScene(palette, randomInt)),
    drawRect(0, 0, 360, 450, addAlpha('#808080', 0.6)),
    drawRect(357, 0, 6, 450, light),
    drawRect(0, 450, 720, 270, dark),
    ...[base, accent, light].flatMap((color, index) => [
      drawCircle(140 + index * 220, 585, 80, shade),
      strokeCircle(140 + index * 220, 585, 80, color, 14),
      drawCircle(140 + index * 220 + randomInt(-36, 36), randomInt(550, 620), 12, light),
    ]),
  ];
}

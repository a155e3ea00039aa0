import {
  addAlpha,
  applyTransform,
  centerElements,
  drawCircle,
  drawEllipse,
  drawInset,
  drawRect,
  fillPath,
  repeatElements,
  strokePath,
  type Palette,
  type RandomInteger,
} from './svg';

export function drawTiles({ base, dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  return [
    repeatElements(16, (index) => {
      const center = `${90 + (index % 4) * 180} ${90 + Math.floor(index / 4) * 180}`;
      const color = randomInt(0, 2) ? accent : light;
      return applyTransform(`translate(${center}) rotate(${randomInt(0, 3) * 90})`, [
        drawRect(-90, -90, 180, 180, addAlpha(dark, randomInt(0, 2) * 0.45)),
        randomInt(0, 3)
          ? fillPath('M-90 -90H90A180 180 0 0 1 -90 90Z', randomInt(0, 2) ? color : base)
          : drawCircle(0, 0, 58, color),
      ]);
    }),
  ];
}

export function drawVases({ base, dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  return [
    drawCircle(randomInt(220, 500), 270, 190, addAlpha(light, 0.2)),
    drawRect(0, 560, 720, 160, addAlpha(dark, 0.55)),
    ...[dark, light, accent].map((color, index) => {
      const height = randomInt(240, 450);
      const bulge = randomInt(130, 190);
      return applyTransform(`translate(${170 + index * 190} ${590 + index * 16})`, [
        fillPath(
          `M-50 0C${-bulge} -170 0 ${-height * 0.65} -38 ${-height}H38C0 ${-height * 0.65} ${bulge} -170 50 0Z`,
          color,
        ),
        strokePath('M-48 -90l16 -20l16 20l16 -20l16 20l16 -20l16 20', base, 7),
      ]);
    }),
  ];
}

export function drawPlants({ dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  return [
    drawCircle(randomInt(220, 500), randomInt(220, 320), 180, addAlpha(light, 0.2)),
    ...[dark, accent, light].map((color, stemIndex) =>
      applyTransform(
        `translate(${200 + stemIndex * 160} ${randomInt(730, 860)}) rotate(${(stemIndex - 1) * randomInt(6, 16)})`,
        [
          strokePath('M0 0V-540', color, 8),
          fillPath('M0 -530Q-44 -590 0 -650Q44 -590 0 -530Z', color),
          repeatElements(5, (index) =>
            fillPath(
              `M0 ${-100 - index * 95}q90 0 104 -90q-90 0 -104 90q-14 -90 -104 -90q14 90 104 90Z`,
              color,
            ),
          ),
        ],
      ),
    ),
  ];
}

export function drawCat({ base, dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  const gazeOffset = randomInt(-12, 12);
  return [
    drawCircle(360, 340, randomInt(250, 300), accent),
    drawEllipse(360, 730, 170, 270, dark),
    centerElements(randomInt(-16, 16), [
      fillPath('M-170 0L-160 -200L-60 -116H60L160 -200L170 0C190 190 -190 190 -170 0Z', dark),
      ...[-72, 72].flatMap((x) => [
        drawEllipse(x, -4, 42, 34, light),
        drawEllipse(x + gazeOffset, -4, 11, 28, dark),
      ]),
      fillPath('M-20 46H20L0 70Z', base),
      strokePath(
        'M-90 64L-230 44M-90 84L-220 104M90 64L230 44M90 84L220 104M-30 92Q-8 102 0 80Q8 102 30 92',
        light,
        5,
      ),
    ]),
  ];
}

function drawTextLines(
  x: number,
  y: number,
  lineCount: number,
  color: string,
  randomInt: RandomInteger,
): string {
  return repeatElements(lineCount, (index) => drawRect(x, y + index * 32, randomInt(140, 220), 10, color, 5));
}

export function drawPoster(
  { base, shade, dark, accent, light }: Palette,
  randomInt: RandomInteger,
): string[] {
  return [
    centerElements(randomInt(-9, 9), [
      drawRect(-196, -266, 420, 560, addAlpha(dark, 0.4)),
      drawRect(-210, -280, 420, 560, light),
      drawCircle(randomInt(-90, 90), -150, 90, accent),
      ...[dark, shade, base, accent].map((color, index) => {
        const radius = 170 - index * 40;
        return fillPath(`M${-radius} 120V20a${radius} ${radius} 0 0 1 ${radius * 2} 0V120Z`, color);
      }),
      drawRect(-170, 148, randomInt(220, 340), 28, dark),
      drawTextLines(-170, 200, 2, base, randomInt),
    ]),
  ];
}

export function drawBook(palette: Palette, randomInt: RandomInteger): string[] {
  const { base, dark, light } = palette;
  return [
    centerElements(randomInt(-12, 12), [
      drawRect(-306, -196, 612, 420, dark, 14),
      fillPath('M0 -190Q-140 -236 -290 -204V200Q-140 172 0 210Q140 172 290 200V-204Q140 -236 0 -190Z', light),
      strokePath('M0 -188V208', addAlpha(dark, 0.25), 4),
      drawRect(-256, -156, 150, 26, base, 4),
      drawTextLines(-256, -98, 8, addAlpha(dark, 0.6), randomInt),
      drawInset(36, -160, 220, 304, drawPlants(palette, randomInt)),
    ]),
  ];
}

export function drawManuscript({ base, dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  return [
    centerElements(randomInt(-18, -8), [drawRect(-190, -260, 380, 520, accent, 8)]),
    centerElements(randomInt(-2, 10), [
      drawRect(-190, -260, 380, 520, light, 8),
      drawRect(-140, -204, 250, 28, dark, 4),
      ...[-130, 70].map((y) => drawTextLines(-140, y, 5, addAlpha(dark, 0.55), randomInt)),
      strokePath('M-140 32q20 -16 40 0t40 0t40 0t40 0M104 -90l16 18l30 -44', base, 7),
      drawRect(226, -150, 30, 320, dark, 4),
      fillPath('M226 170h30l-15 48Z', accent),
    ]),
  ];
}

export function drawPenNib({ dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  return [
    repeatElements(8, (index) => drawRect(0, 60 + index * 86, 720, 3, addAlpha(light, 0.18))),
    strokePath(
      `M50 600C200 ${randomInt(380, 480)} 220 680 130 640S240 520 260 600S320 610 350 560`,
      light,
      9,
    ),
    applyTransform(`translate(350 560) rotate(${randomInt(10, 38)})`, [
      fillPath('M0 0Q-40 -130 -116 -210L-66 -350H66L116 -210Q40 -130 0 0Z', accent),
      strokePath('M0 -16V-200', dark, 6),
      drawCircle(0, -214, 22, dark),
      drawRect(-86, -760, 172, 420, dark, 18),
    ]),
  ];
}

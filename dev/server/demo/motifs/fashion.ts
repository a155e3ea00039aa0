import {
  addAlpha,
  applyTransform,
  centerElements,
  drawCircle,
  drawRect,
  fillPath,
  repeatElements,
  strokePath,
  type Palette,
  type RandomInteger,
} from './svg';

export function drawEye({ shade, dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  const irisX = randomInt(-24, 14);
  return [
    centerElements(randomInt(-12, 6), [
      fillPath(`M-240 50C-170 -190 110 -170 300 ${randomInt(-130, -70)}L220 50Z`, accent),
      fillPath('M-260 -130Q20 -320 280 -190Q20 -260 -250 -96Z', dark),
      fillPath('M-240 50Q-10 -130 220 50Q-10 230 -240 50Z', light),
      drawCircle(irisX, 44, 82, shade),
      drawCircle(irisX, 44, 42, dark),
      drawCircle(irisX + 28, 18, 16, light),
      fillPath('M-250 56Q-50 -160 180 -2L310 -40L220 54Q-10 -116 -250 56Z', dark),
      repeatElements(7, (index) => drawCircle(index * 54 - 170, 192 - (index - 3) ** 2 * 5, 9, accent)),
    ]),
  ];
}

export function drawLips({ base, shade, dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  return [
    drawCircle(360, 360, randomInt(285, 320), accent),
    centerElements(randomInt(-16, 16), [
      fillPath('M-250 0C-130 220 130 220 250 0Z', base),
      fillPath('M-250 0C-150 -60 -90 -170 0 -100C90 -170 150 -60 250 0Z', shade),
      fillPath('M-250 0Q-70 -36 0 -14Q70 -36 250 0Q0 60 -250 0Z', dark),
      strokePath('M-90 92Q-40 116 20 112M60 106L76 102', addAlpha(light, 0.75), 16),
    ]),
  ];
}

export function drawLipsticks(
  { base, shade, dark, accent, light }: Palette,
  randomInt: RandomInteger,
): string[] {
  return [
    drawCircle(360, 360, 300, light),
    centerElements(
      randomInt(-18, 18),
      [shade, base, dark].map((color, index) =>
        applyTransform(`translate(${index * 150 - 150} ${randomInt(-30, 20)})`, [
          fillPath('M-36 -30V-140Q-30 -170 24 -200Q36 -204 36 -186V-30Z', color),
          drawRect(-46, -40, 92, 90, accent, 6),
          drawRect(-56, 40, 112, 160, dark, 12),
          drawRect(-38, 60, 12, 120, addAlpha(light, 0.35), 6),
        ]),
      ),
    ),
  ];
}

export function drawSwatches(
  { base, shade, dark, accent, light }: Palette,
  randomInt: RandomInteger,
): string[] {
  const spread = randomInt(17, 23);
  return [
    ...[dark, shade, base, accent].map((color, cardIndex) =>
      applyTransform(`translate(360 590) rotate(${(cardIndex - 1.5) * spread})`, [
        drawRect(-76, -474, 148, 528, addAlpha(dark, 0.25), 24),
        drawRect(-70, -470, 140, 520, light, 20),
        repeatElements(4, (index) =>
          drawRect(-58, index * 104 - 458, 116, 96, addAlpha(color, 1 - index * 0.2), 12),
        ),
      ]),
    ),
    drawCircle(360, 590, 15, dark),
  ];
}

export function drawDress({ base, dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  const hemRadius = randomInt(150, 240);
  return [
    drawRect(110, 60, 500, 900, addAlpha(dark, 0.4), 250),
    strokePath('M360 0V110L280 156H440L360 110M310 156V210M410 156V210', light, 7),
    fillPath('M290 220L310 186L360 232L410 186L430 220L408 330H312Z', accent),
    fillPath(`M312 330L${360 - hemRadius} 620Q360 690 ${360 + hemRadius} 620L408 330Z`, accent),
    repeatElements(5, (index) =>
      strokePath(`M${328 + index * 16} 350L${360 + (index - 2) * hemRadius * 0.36} 620`, base, 6),
    ),
    drawRect(304, 314, 112, 28, dark, 8),
  ];
}

export function drawJacket({ shade, dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  return [
    repeatElements(8, (index) => drawRect(index * 96, 0, 48, 720, addAlpha(dark, 0.16))),
    centerElements(randomInt(-8, 8), [
      strokePath('M0 -380V-230L-90 -176H90L0 -230', light, 7),
      fillPath(
        'M-60 -200L-170 -160L-250 170L-180 188L-136 -10V240H136V-10L180 188L250 170L170 -160L60 -200Z',
        accent,
      ),
      fillPath('M-60 -200L-104 -110L-70 -96L-86 -66L0 70L86 -66L70 -96L104 -110L60 -200Z', dark),
      fillPath('M-52 -200L0 20L52 -200Z', light),
      strokePath('M0 70V236M-108 150H-52M52 150H108', shade, 8),
      repeatElements(2, (index) => drawCircle(22, 100 + index * 56, 9, dark)),
    ]),
  ];
}

export function drawTextile({ dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  const petalCount = randomInt(4, 8);
  const step = randomInt(170, 210);
  const flower = [
    repeatElements(petalCount, (index) =>
      applyTransform(`rotate(${(index * 360) / petalCount})`, [
        fillPath('M0 -12Q34 -48 0 -80Q-34 -48 0 -12Z', accent),
      ]),
    ),
    drawCircle(0, 0, 14, light),
    fillPath(`M${step / 2} ${step / 2 - 28}l28 28l-28 28l-28 -28Z`, dark),
  ];
  return [
    centerElements(randomInt(0, 3) * 15, [
      repeatElements(49, (index) =>
        applyTransform(
          `translate(${((index % 7) - 3) * step} ${(Math.floor(index / 7) - 3) * step})`,
          flower,
        ),
      ),
    ]),
  ];
}

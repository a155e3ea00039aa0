import {
  addAlpha,
  applyTransform,
  centerElements,
  drawCircle,
  drawRect,
  fillPath,
  repeatElements,
  strokeCircle,
  strokePath,
  type Palette,
  type RandomInteger,
} from './svg';

export function drawWaveform({ dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  const barCount = randomInt(13, 23);
  const step = 580 / barCount;
  return [
    drawCircle(randomInt(200, 520), randomInt(240, 480), 270, addAlpha(dark, 0.22)),
    repeatElements(barCount, (index) => {
      const height = 50 + Math.sin(((index + 0.5) / barCount) * Math.PI) * randomInt(90, 480);
      return drawRect(
        76 + index * step,
        360 - height / 2,
        step * 0.56,
        height,
        index % 4 ? accent : light,
        step * 0.28,
      );
    }),
  ];
}

export function drawRecord({ base, dark, accent, light }: Palette, randomInt: RandomInteger): string[] {
  return [
    centerElements(randomInt(0, 180), [
      drawCircle(0, 0, 280, dark),
      repeatElements(9, (index) => strokeCircle(0, 0, 120 + index * 18, addAlpha(light, 0.16), 2)),
      fillPath('M-140 -242A280 280 0 0 1 0 -280V280A280 280 0 0 0 140 242Z', addAlpha(light, 0.12)),
      drawCircle(0, 0, 96, accent),
      fillPath('M-96 0A96 96 0 0 0 96 0Z', base),
      drawCircle(0, 0, 12, dark),
    ]),
    drawCircle(630, 96, 42, accent),
    strokePath(`M630 96V340L530 ${randomInt(420, 480)}`, light, 16),
  ];
}

export function drawFaders(
  { base, shade, dark, accent, light }: Palette,
  randomInt: RandomInteger,
): string[] {
  return [
    centerElements(randomInt(-14, 14), [
      drawRect(-280, -260, 560, 520, dark, 36),
      repeatElements(5, (index) => {
        const x = index * 104 - 208;
        const level = randomInt(-70, 160);
        return [
          drawCircle(x, -185, 30, base),
          strokePath(`M${x} -185l${randomInt(-16, 16)} -18`, light, 7),
          strokePath(`M${x} -100V210`, shade, 12),
          strokePath(`M${x} ${level}V210`, accent, 12),
          drawRect(x - 32, level - 20, 64, 40, light, 10),
        ];
      }),
    ]),
  ];
}

export function drawRings({ accent, light }: Palette, randomInt: RandomInteger): string[] {
  const x = randomInt(250, 470);
  const y = randomInt(250, 470);
  const dotCount = randomInt(14, 28);
  return [
    drawCircle(x, y, 34, light),
    repeatElements(6, (ringIndex) => [
      strokeCircle(x, y, 66 + ringIndex * 76, addAlpha(accent, 1 - ringIndex * 0.16), 16 - ringIndex * 2),
      repeatElements(dotCount, (dotIndex) =>
        applyTransform(`rotate(${((dotIndex + ringIndex / 2) * 360) / dotCount} ${x} ${y})`, [
          drawCircle(x + 104 + ringIndex * 76, y, 7 + ringIndex * 2, addAlpha(light, 0.9 - ringIndex * 0.16)),
        ]),
      ),
    ]),
  ];
}

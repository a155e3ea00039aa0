export const CANVAS_SIZE = 720;

/** Six-digit hex colors. */
export type Palette = Record<'base' | 'shade' | 'dark' | 'accent' | 'light', string>;

/** Returns a seeded integer from `min` to `max`, inclusive. */
export type RandomInteger = (min: number, max: number) => number;

/** Returns SVG elements in paint order, in canvas coordinates. */
export type Motif = (palette: Palette, randomInt: RandomInteger) => string[];

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function strokeCircle(x: number, y: number, radius: number, color: string, width: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function fillPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function strokePath(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function applyTransform(transform: string, elements: string[]): string {
  return `<g transform="${transform}">${elements.join('')}</g>`;
}

/** Moves the origin of `elements` to the canvas center and rotates them by `degrees`. */
export function centerElements(degrees: number, elements: string[]): string {
  return applyTransform(`translate(${CANVAS_SIZE / 2} ${CANVAS_SIZE / 2}) rotate(${degrees})`, elements);
}

/** Appends `opacity` (0 to 1) to a six-digit hex `color`. */
export function addAlpha(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export function repeatElements(count: number, drawElements: (index: number) => string | string[]): string {
  return Array.from({ length: count }, (_, index) => drawElements(index))
    .flat()
    .join('');
}

/** Scales and crops full-canvas `elements` to cover the given rectangle. */
export function drawInset(x: number, y: number, width: number, height: number, elements: string[]): string {
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}"
    viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" preserveAspectRatio="xMidYMid slice">
    ${drawRect(0, 0, CANVAS_SIZE, CANVAS_SIZE, 'url(#background)')}${elements.join('')}</svg>`;
}

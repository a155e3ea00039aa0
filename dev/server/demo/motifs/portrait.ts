import type { Motif } from './svg';

const SKIN_COLORS = ['#F1C9A5', '#D9A273', '#B97A4E', '#8D5A36', '#623B24'];
const HAIR_SHAPES = [
  '<circle cx="360" cy="290" r="190"/>',
  '<rect x="190" y="140" width="340" height="440" rx="170"/>',
  '<circle cx="360" cy="130" r="70"/><circle cx="360" cy="300" r="155"/>',
  '<rect x="215" y="140" width="290" height="230" rx="95"/>',
];

export const drawPortrait: Motif = ({ dark, accent }, randomInteger) => {
  const skin = SKIN_COLORS[randomInteger(0, SKIN_COLORS.length - 1)];
  return [
    `<g fill="${dark}">${HAIR_SHAPES[randomInteger(0, HAIR_SHAPES.length - 1)]}</g>`,
    `<ellipse cx="360" cy="750" rx="260" ry="225" fill="${accent}"/>`,
    `<g fill="${skin}"><rect x="310" y="420" width="100" height="150" rx="50"/><ellipse cx="360" cy="350" rx="122" ry="140"/></g>`,
    `<g fill="${dark}"><circle cx="312" cy="340" r="13"/><circle cx="408" cy="340" r="13"/></g>`,
    `<path d="M318 408 Q360 446 402 408" fill="none" stroke="${dark}" stroke-width="11" stroke-linecap="round"/>`,
  ];
};

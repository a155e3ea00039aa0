import Joi from 'joi';

export const DISCIPLINE_LABELS = {
  artist: 'Artist',
  designer: 'Designer',
  filmmaker: 'Filmmaker',
  musician: 'Musician',
  photographer: 'Photographer',
  dancer: 'Dancer',
  editor: 'Editor',
  choreographer: 'Choreographer',
  makeup_artist: 'Makeup artist',
  stylist: 'Stylist',
  illustrator: 'Illustrator',
  writer: 'Writer',
} as const;

export type Discipline = keyof typeof DISCIPLINE_LABELS;

export const DISCIPLINES = Object.keys(DISCIPLINE_LABELS) as Discipline[];

export const disciplineSchema = Joi.string()
  .trim()
  .lowercase()
  .replace(/[\s-]+/g, '_')
  .valid(...DISCIPLINES)
  .label('Discipline');

export const disciplineListSchema = Joi.array()
  .items(disciplineSchema)
  .min(1)
  .custom((disciplines: Discipline[]) => [...new Set(disciplines)])
  .prefs({ abortEarly: true })
  .label('Disciplines')
  .messages({ 'array.min': 'Pick at least one discipline.' });

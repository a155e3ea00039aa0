import { describe, expect, test } from 'vitest';
import { setUpSearchCommunity } from '../support/search';

const { createCreators, findHandles, searchPeople } = setUpSearchCommunity();
const MUSICIAN = { disciplines: ['musician'] };
const PHOTOGRAPHER = { disciplines: ['photographer'] };

/** Expects `query` to list exactly `profiles`, in order, although each has more followers than the one before. */
async function expectOrder(query, profiles, sharedFields) {
  const profilesByHandle = Object.fromEntries(profiles.map((profile, index) => [`result${index}`, profile]));
  await createCreators(profilesByHandle, sharedFields);
  expect(await findHandles(query)).toEqual(Object.keys(profilesByHandle));
}

describe('crafts', () => {
  test('the craft outranks the city', () =>
    expectOrder(
      'drummer in pune',
      [
        { bio: 'Drummer', city: 'Pune' },
        { bio: 'Drummer', city: 'Delhi' },
        { bio: 'Singer', city: 'Pune' },
      ],
      MUSICIAN,
    ));

  test('the typed word outranks a synonym, a topic and a mention, in that order', () =>
    expectOrder(
      'dop',
      [{ bio: 'DOP' }, { bio: 'Cinematographer' }, { bio: 'Cinematography' }, { bio: 'Looking for a DOP' }],
      { disciplines: ['filmmaker'] },
    ));

  test('writing about a discipline outranks only picking it', () =>
    expectOrder('photographer', [{ hashtags: ['streetphotography'] }, {}], PHOTOGRAPHER));

  test.each(['and', '&', '+'])('"mixing %s mastering" shows a mixing engineer', (conjunction) =>
    expectOrder(
      'mixing engineer',
      [{ bio: `Mixing ${conjunction} mastering` }, { bio: 'I need a mixing engineer' }],
      MUSICIAN,
    ),
  );

  test.each([
    ['bassist', 'Bass and backing vocals'],
    ['keyboardist', 'On keys since 2010'],
  ])('a %s can name only the instrument', (craft, bio) =>
    expectOrder(craft, [{ bio }, { bio: `I need a ${craft}` }], MUSICIAN),
  );

  test('the genre drum and bass does not show a bassist', async () => {
    await createCreators({ ana: { bio: 'Bass' }, ben: { bio: 'Drum & bass' } }, MUSICIAN);
    expect(await findHandles('bassist')).toEqual(['ana']);
  });

  test('an art form before "artist" outranks being an artist', () =>
    expectOrder('lippan artist in pune', [
      { bio: 'Lippan mirror work', city: 'Pune', disciplines: ['artist'] },
      { bio: 'Lippan mirror work', city: 'Pune', disciplines: ['designer'] },
      { bio: 'Lippan mirror work', city: 'Delhi', disciplines: ['designer'] },
      { bio: 'Artist', city: 'Pune', disciplines: ['artist'] },
    ]));

  test.each(['marbling', 'zorvatchi'])('a designer who writes "%s" is such an artist', (form) =>
    expectOrder(
      `${form} artist in pune`,
      [{ bio: form, disciplines: ['designer'] }, { disciplines: ['artist'] }],
      { city: 'Pune' },
    ),
  );

  test.each(['affordable', 'quirky', 'female'])('"%s" before "artist" is not a craft', (adjective) =>
    expectOrder(`${adjective} artist`, [
      { disciplines: ['artist'] },
      { bio: adjective, disciplines: ['designer'] },
    ]),
  );

  test.each([
    'Looking for a drummer, a dancer or a rooftop',
    'Looking for a rooftop, a van and a good dancer',
    'Need drummer, dancer',
    'Dancer aur singer chahiye',
  ])('"%s" does not show a dancer', (bio) =>
    expectOrder('dancer', [{ disciplines: ['dancer'] }, { bio, disciplines: ['filmmaker'] }]),
  );

  test.each([
    'No frills wedding drummer',
    'Looking for gigs, wedding drummer since 2010',
    'Never late. Wedding drummer',
    'Need a wedding drummer? Call me',
  ])('"%s" shows a wedding drummer', (bio) =>
    expectOrder('wedding drummer', [{ bio }, { bio: 'Drummer' }], MUSICIAN),
  );

  test('a cameraman can be a DOP or a videographer', () =>
    expectOrder('cameraman', [{ bio: 'Cameraman' }, { bio: 'DOP' }, { bio: 'Videography' }], {
      disciplines: ['filmmaker'],
    }));

  test.each([
    ['Karan', 'Karan Rao'],
    ['Pooja', 'Puja Nair'],
  ])('"%s singer" starts with %s', (name, displayName) =>
    expectOrder(`${name} singer`, [{ displayName }, { city: 'Pune' }], { ...MUSICIAN, bio: 'Singer' }),
  );

  test('a surname is not a craft', () =>
    expectOrder('barber in leeds', [
      { bio: 'Barber', disciplines: ['stylist'] },
      { displayName: 'Tom Barber', city: 'Leeds' },
    ]));

  test('a musician who writes "producer" is a music producer', () =>
    expectOrder('beatmaker', [{ bio: 'Producer' }, { bio: 'I need a beatmaker' }], MUSICIAN));

  test('a discipline and a qualifying word show a speciality', () =>
    expectOrder(
      'poster designer in pune',
      [{ bio: 'Zines and posters', city: 'Pune' }, { bio: 'Poster designer' }],
      { disciplines: ['designer'] },
    ));

  test('a craft that the table lacks outranks the city alone', () =>
    expectOrder('theremin in pune', [
      { bio: 'Theremin', city: 'Pune' },
      { bio: 'Theremin' },
      { city: 'Pune' },
    ]));

  test('a craft that nobody lists falls back to broader crafts', () =>
    expectOrder('djembe player', [{ bio: 'Percussionist' }, { bio: 'Singer' }], MUSICIAN));

  test('a craft that somebody lists does not fall back', async () => {
    await createCreators({ ana: { bio: 'Drummer' }, ben: { bio: 'Singer' } }, MUSICIAN);
    expect(await findHandles('drummer')).toEqual(['ana']);
  });
});

describe('locations', () => {
  test('living in a city outranks mentioning it', () =>
    expectOrder('pune', [{ city: 'Poona, India' }, { bio: 'Moved from Pune', city: 'Berlin' }]));

  test('a city that the query rules out comes last', () =>
    expectOrder('photographer not in indore', [{ city: 'Bhopal' }, { city: 'Indore' }], PHOTOGRAPHER));

  test('a town that the table lacks can have several words', () =>
    expectOrder(
      'photographer in hebden bridge',
      [{ city: 'Hebden Bridge' }, { city: 'Sowerby Bridge' }],
      PHOTOGRAPHER,
    ));

  test('an unfinished town prefers those who live there', () =>
    expectOrder(
      'photographer in hebd',
      [{ city: 'Hebden Bridge' }, { bio: 'Born in Hebden' }],
      PHOTOGRAPHER,
    ));

  test('a city can be a first name', () =>
    expectOrder(
      'sydney clarke singer',
      [{ displayName: 'Sydney Clarke', city: 'Leeds' }, { city: 'Sydney' }],
      { ...MUSICIAN, bio: 'Singer' },
    ));
});

describe('other words', () => {
  test('a rare word outranks a common one', async () => {
    await createCreators({ ana: { bio: 'Klezmer' }, ben: { bio: 'Reggae' }, cal: { bio: 'Reggae' } });
    expect(await findHandles('reggae klezmer')).toEqual(['ana', 'cal', 'ben']);
  });

  test('a word outranks a number', () =>
    expectOrder('5 klezmer tunes', [{ bio: 'Klezmer' }, { bio: '5 cats' }]));

  test('a word outranks another with the same stem', () =>
    expectOrder('organic', [{ bio: 'Organic dyes' }, { bio: 'Organ recitals' }]));

  test('a word is tried as typed before it is corrected', () =>
    expectOrder('suraj', [{ displayName: 'Suraj Rao' }, { city: 'Surat' }]));

  test('a hashtag is found by the words in it', () =>
    expectOrder("children's book illustrator", [{ hashtags: ['childrensbooks'] }, { bio: 'Illustrator' }], {
      disciplines: ['illustrator'],
    }));

  test.each([
    ['kpop', 'K-pop covers'],
    ['k-pop', 'Kpop covers'],
    ['new born', 'Newborn portraits'],
    ['shaadi', 'Weddings'],
  ])('"%s" finds "%s"', (query, bio) => expectOrder(query, [{ bio }]));

  test.each([
    'No weddings',
    "I don't shoot weddings",
    'Anything except weddings',
    'No birthdays or weddings',
    'No maternity & weddings',
    'Shaadi nahi',
  ])('"%s" does not count as weddings', (bio) =>
    expectOrder('wedding photographer', [{ bio: 'Not just weddings' }, { bio }], PHOTOGRAPHER),
  );

  test('followers break ties', async () => {
    await createCreators({ newcomer: {}, popular: {} }, { bio: 'Collage' });
    expect(await findHandles('collage')).toEqual(['popular', 'newcomer']);
  });
});

test('near misses come under headings', async () => {
  await createCreators({
    ana: { ...MUSICIAN, bio: 'Drummer', city: 'Pune' },
    ben: { ...MUSICIAN, bio: 'Drummer', city: 'Delhi' },
    cal: { bio: 'I sketch drummers' },
    dev: { ...MUSICIAN, city: 'Pune' },
    eli: { city: 'Pune' },
  });
  const { items } = await searchPeople('drummer in pune');
  expect(items.map(({ section }) => section?.title)).toEqual([
    undefined,
    'Elsewhere in India',
    'Also mention Drummers',
    'Other Musicians in Pune',
    'Others in Pune',
  ]);
});

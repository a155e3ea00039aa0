import { expect, test } from 'vitest';
import { setUpSearchCommunity } from '../support/search';

const { createCreators, searchPeople } = setUpSearchCommunity();

test.each([
  ['need a dop in bombay #35mm', ['Cinematographer', 'Mumbai', '#35mm']],
  ['fotografer in pnue', ['Photographer', 'Pune']],
  ['pune illus', ['Illustrator', 'Pune']],
  ["I'm a director and need a gaffer", ['Gaffer']],
  ['singer here, looking for a guitarist', ['Guitarist']],
  ['photographer, not a videographer', ['Photographer']],
  ['dance photography', ['Photographer']],
  ['from Delhi, need a Jaipur stylist', ['Stylist', 'Jaipur']],
  ['photographer not in Indore', ['Photographer', 'Not in Indore']],
  ["photographer who isn't near Indore", ['Photographer', 'Not in Indore']],
  ['dj outside Pune, Mumbai or Goa', ['DJ', 'Not in Pune or Mumbai or Goa']],
  ['not Indore, Bhopal photographer', ['Photographer', 'Bhopal', 'Not in Indore']],
  ['photographer, pro or not in Indore', ['Photographer', 'Indore']],
  ['photographer not in south Delhi', ['Photographer', 'Not in Delhi']],
  ['photographer just outside Indore', ['Photographer', 'Indore']],
  ['photographer, fine if not in Indore', ['Photographer', 'Indore']],
  ['any drummers here?', ['Drummer']],
  ['weddingphotographer', ['Photographer']],
  ['hair and makeup artist', ['Makeup artist']],
  ['signer', ['Singer']],
  ['nice photographer', ['Photographer']],
  ['mujhe ek cameraman chahiye thane mein', ['Camera operator', 'Thane']],
  ['punyat photographer pahije', ['Photographer', 'Pune']],
  ['maduraiyil singer venum', ['Singer', 'Madurai']],
  ['पुण्यात फोटोग्राफर पाहिजे', ['Photographer', 'Pune']],
  ['singer ke liye guitarist chahiye', ['Guitarist']],
  ['dj in Andheri West, Mumbai', ['DJ', 'Andheri']],
  ['dj in Civil Lines', ['DJ']],
  ['dj in Civil Lines, Jaipur', ['DJ', 'Civil Lines']],
  ['photographer in indor', ['Photographer', 'Indore']],
  ['photo grapher under 5k on 14th feb', ['Photographer']],
  ['#1 DJ', ['DJ']],
  ['Punit Khanna', []],
  ['Suraj singer', ['Singer']],
  ['dj in Pune or Mumbai or Goa', ['DJ', 'Pune', 'Mumbai', 'Goa']],
  ['dj in up', ['DJ', 'Uttar Pradesh']],
  ['Shot by @kabir. Style by Meera', ['@kabir']],
  ['behind', []],
  ['call', []],
])('"%s" is read as %j', async (query, labels) => {
  expect((await searchPeople(query)).chips.map(({ label }) => label)).toEqual(labels);
});

test('a chip holds the query without its words', async () => {
  expect((await searchPeople('drummer in Pune #jazz')).chips).toEqual([
    { label: 'Drummer', remainingQuery: 'Pune #jazz' },
    { label: 'Pune', remainingQuery: 'drummer #jazz' },
    { label: '#jazz', remainingQuery: 'drummer in Pune' },
  ]);
});

test.each(['not in Pune or Goa', 'outside Pune', 'anywhere but Pune'])(
  'removing a chip never inverts "%s"',
  async (negation) => {
    const { chips } = await searchPeople(`drummer ${negation}`);
    expect(chips.map(({ remainingQuery }) => remainingQuery)).toEqual([negation, 'drummer']);
  },
);

test.each(['año nuevo', 'A-list', 'drive-in'])('removing a chip leaves "%s" whole', async (text) => {
  expect((await searchPeople(`${text} dj`)).chips).toEqual([{ label: 'DJ', remainingQuery: text }]);
});

test('a region after a city belongs to its chip', async () => {
  await createCreators({ ana: { city: 'Nashik, Maharashtra' } });
  expect((await searchPeople('Pune, Maharashtra')).chips).toEqual([{ label: 'Pune', remainingQuery: '' }]);
});

test('a frequent word of a city field is not a town', async () => {
  await createCreators({ ana: { city: 'New Paltz' } });
  expect((await searchPeople('something new')).chips).toEqual([]);
});

test('an unfinished word that members use is not completed to a craft', async () => {
  await createCreators({ ana: { bio: 'Weddings' } });
  expect(await searchPeople('wedd')).toMatchObject({ chips: [], items: [{ handle: 'ana' }] });
});

test.each([
  ['looking for a drummer for my dance crew in Pune', 'Drummer', 'crew in Pune'],
  ['looking for a drummer in Pune', 'Drummer', 'Pune'],
  ['jazz drummer and wedding dop in Pune', 'Drummer', 'wedding dop in Pune'],
  ['drummer in Goa and dop in Mumbai', 'Cinematographer', 'drummer in Goa'],
  ['Pune-based drummer', 'Pune', 'drummer'],
  ['drummer based in Pune for weddings', 'Pune', 'drummer for weddings'],
  ['mujhe ek drummer chahiye thane mein', 'Thane', 'mujhe ek drummer chahiye'],
  ['mujhe ek drummer chahiye thane mein', 'Drummer', 'thane mein'],
  ['need a drummer, a dop and an mua', 'Drummer', 'need dop and an mua'],
  ['drummer, dop and mua in Goa', 'Cinematographer', 'drummer and mua in Goa'],
])('"%s" without %s is "%s"', async (query, label, remainingQuery) => {
  expect((await searchPeople(query)).chips).toContainEqual({ label, remainingQuery });
});

import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import { validateInput } from '@crewfolk/contract/validation';
import { expect, test } from 'vitest';

const getErrors = (route, input) => validateInput(route.schema, input).errors;

test.each(['createMe', 'updateMe'])('%s rejects a city that holds a phone number', (name) => {
  expect(getErrors(profileRoutes[name], { city: 'WhatsApp 9876543210' }).city).toContain('“9876543210”');
});

test.each(['Pune 411004', 'Sector 17, Chandigarh 160017', 'St.Louis', '', null])(
  'the city %j is valid',
  (city) => {
    expect(getErrors(profileRoutes.updateMe, { city })).toBeNull();
  },
);

test("a search's city filter is not checked for contact details", () => {
  expect(getErrors(searchRoutes.searchPeople, { q: 'dancer', city: '9876543210' })).toBeNull();
});

test.each([
  '\u0421rewfolk Support',
  'Supp\u03BFrt',
  'Créwfolk',
  'Crewf0Ik',
  'ᴄʀᴇᴡꜰᴏʟᴋ',
  'Support ©',
  'Support 1',
])('the name %j is reserved', (displayName) => {
  expect(getErrors(profileRoutes.updateMe, { displayName }).displayName).toMatch(/reserved/);
});

test.each(['Сергей', 'Support Act', 'Folk Crew'])('the name %j is not reserved', (displayName) => {
  expect(getErrors(profileRoutes.updateMe, { displayName })).toBeNull();
});

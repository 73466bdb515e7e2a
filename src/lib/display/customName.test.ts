import { editCustomName, getGaugeTitle, normalizeCustomName } from './customName';

const FULL_NAME = 'abcdefghijklmnopqrstuvwx';

describe('normalizeCustomName', () => {
  it.each([
    ['a letter', 'a'],
    ['a surrogate pair', '🚙'],
    ['a flag', '🇦🇺'],
    ['an emoji with a skin tone', '👍🏽'],
    ['a joined emoji', '👨‍👩‍👧‍👦'],
    ['a letter with a combining accent', 'e\u0301'],
  ])('counts %s as one of the 24 characters', (_description, character) => {
    expect(normalizeCustomName(character.repeat(25))).toBe(character.repeat(24));
  });

  it('turns pasted text with a BOM and CRLF into one line', () => {
    expect(normalizeCustomName('\uFEFF Dust\r\nDevil')).toBe('Dust Devil');
  });

  it('keeps a trailing space, so that the next word can be typed', () => {
    expect(normalizeCustomName('Dust ')).toBe('Dust ');
  });
});

describe('editCustomName', () => {
  it('accepts exactly 24 characters', () => {
    expect(editCustomName('', FULL_NAME)).toEqual({ name: FULL_NAME, isTooLong: false });
  });

  it('truncates a longer paste and reports it', () => {
    expect(editCustomName('', `${FULL_NAME}yz`)).toEqual({ name: FULL_NAME, isTooLong: true });
  });

  it('keeps the end of a full name when a character is typed at its start', () => {
    expect(editCustomName(FULL_NAME, `!${FULL_NAME}`)).toEqual({
      name: FULL_NAME,
      isTooLong: true,
    });
  });
});

describe('getGaugeTitle', () => {
  it.each([
    ['Dust Devil ', 'Dust Devil'],
    ['', 'Sidehill'],
    [' ', 'Sidehill'],
  ])('shows the name %j as %j', (customName, expectedTitle) => {
    expect(getGaugeTitle(customName)).toBe(expectedTitle);
  });
});

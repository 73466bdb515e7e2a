import { colors } from '../../constants/theme';
import { changeBackground, PHOTO_BACKGROUND_ID } from './backgroundSelection';

const ON_CONTOURS = { backgroundId: 'contours', textColor: colors.textMain };
const ON_SNOW = { backgroundId: 'snow', textColor: colors.textOnFill };

describe('changeBackground', () => {
  it.each(['fullSun', 'snow', 'saltFlat'])('makes the default text dark on %s', (backgroundId) => {
    expect(changeBackground(ON_CONTOURS, backgroundId)).toEqual({
      backgroundId,
      textColor: colors.textOnFill,
    });
  });

  it.each(['night', PHOTO_BACKGROUND_ID])('makes the default text light on %s', (backgroundId) => {
    expect(changeBackground(ON_SNOW, backgroundId).textColor).toBe(colors.textMain);
  });

  it('recognises the default text colour in lower case', () => {
    const selection = { ...ON_CONTOURS, textColor: colors.textMain.toLowerCase() };
    expect(changeBackground(selection, 'snow').textColor).toBe(colors.textOnFill);
  });

  it('keeps a text colour that the user picked', () => {
    const selection = { ...ON_CONTOURS, textColor: '#8CEBC0' };
    expect(changeBackground(selection, 'snow').textColor).toBe('#8CEBC0');
  });

  it('keeps dark text that the user picked for a dark background', () => {
    const selection = { ...ON_CONTOURS, textColor: colors.textOnFill };
    expect(changeBackground(selection, 'forest').textColor).toBe(colors.textOnFill);
  });
});

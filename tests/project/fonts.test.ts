import {readdirSync, readFileSync} from 'node:fs';
import {fonts} from '../../src/styles/tokens';

describe.each(Object.values(fonts))('the font %s', fontFamily => {
  test('has the file name by which Android loads it', () => {
    expect(readdirSync('src/assets/fonts')).toContain(`${fontFamily}.ttf`);
  });

  test('is listed in the iOS Info.plist', () => {
    expect(readFileSync('ios/Fieldlight/Info.plist', 'utf8')).toContain(
      `<string>fonts/${fontFamily}.ttf</string>`,
    );
  });
});

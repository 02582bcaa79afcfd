import path from 'node:path';
import { realHoursTexts, scoreLabels, verdictOn } from '../../../test/hours/labels';
import { describeWithReferenceData, referencePath } from '../../../test/referenceData';

test('the scorer tells right from wrong', () => {
  expect(verdictOn('M-F 9-5', 'Mo-Fr 0900-1700')).toBe('right');
  expect(verdictOn('M-F 9-5', '0101..1130 Mo-Fr 0900-1700')).toBe('wrong');
  expect(verdictOn('M-F 9-5', 'vague')).toBe('wrong');
  expect(verdictOn('Temporarily closed', 'none')).toBe('wrong');
  expect(verdictOn('Varies', 'Mo-Fr 0900-1700')).toBe('unread');
});

describeWithReferenceData('hours that people typed into Wikivoyage', () => {
  const score = (set: string) =>
    scoreLabels(
      path.join(__dirname, `../../../test/hours/${set}.labels`),
      realHoursTexts(referencePath('wikivoyage')),
    );

  test.each(['tuning', 'held-out', 'pages'])('none of the %s set is misread', set => {
    expect(score(set).wrong).toEqual([]);
  });

  test.each(['tuning', 'held-out'])('nine in ten of the %s set are read', set => {
    const { read, stated } = score(set);
    expect(read / stated).toBeGreaterThanOrEqual(0.9);
  });

  test.each<[string, (text: string) => string]>([
    ['in capitals', text => text.toUpperCase()],
    ['with long, spaced dashes', text => text.replace(/-/g, ' – ')],
    ['with doubled and hard spaces', text => ` ${text.replace(/ /g, '\u00a0 ')}\r\n`],
    ['with dots in times', text => text.replace(/(\d):(\d\d)/g, '$1.$2')],
    ['with h in times', text => text.replace(/(\d):(\d\d)/g, '$1h$2')],
    ['with a.m. and p.m.', text => text.replace(/(\d) ?([AP])M/g, '$1 $2.m.')],
  ])('they read the same %s', (_, retype) => {
    const { cases } = score('tuning');
    expect(cases.filter(one => verdictOn(retype(one.text), one.label) !== one.verdict)).toEqual([]);
  });
});

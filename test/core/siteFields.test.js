import { MAX_NAME_LENGTH } from '../../src/core/limits';
import { parseSiteField } from '../../src/core/siteFields';

test('counts an emoji as one character of the limit', () => {
  const text = '🐀'.repeat(MAX_NAME_LENGTH);

  expect(parseSiteField('siteContactRole', text, 'en-US')).toEqual({
    value: text,
  });
});

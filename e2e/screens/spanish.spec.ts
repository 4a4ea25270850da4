import type { Page } from '@playwright/test';
import moment from 'moment';

import { queryDatabase } from '../support/stack';
import { CATALOG } from './catalog';
import { DEFAULT_DISPLAY, expect, test } from './fixtures';
import { PLACEHOLDER, TEXTS } from './texts';

/** The places in the catalog whose names contain one of the app's English words. */
const PLACE_NAMES = ['Silver Lake'];
const COGNATES = ['beige', 'color'];

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];
}

/** The words that only English texts have. A Spanish text that copies the English does not count. */
function listEnglishWords(): Set<string> {
  const englishTexts = Object.values(TEXTS.en);
  const spanishTexts = Object.values(TEXTS.es).filter(text => !englishTexts.includes(text));
  const dateWords = [moment.weekdays(), moment.weekdaysShort(), moment.months(), 'Jan', 'Dec'];
  const spanishWords = [
    ...splitWords(spanishTexts.join(' ').replace(PLACEHOLDER, '')),
    ...COGNATES,
  ];
  const words = splitWords([...englishTexts, ...dateWords].join(' ').replace(PLACEHOLDER, ''));
  return new Set(words.filter(word => !spanishWords.includes(word)));
}

/** Returns the text and the accessible names of the document, including what is scrolled away. */
function listPageTexts(page: Page): Promise<string[]> {
  return page
    .locator('title, body *:not(script, style)')
    .evaluateAll(elements =>
      elements.flatMap(element =>
        [
          ...[...element.childNodes].filter(node => node instanceof Text).map(node => node.data),
          ...[
            'aria-label',
            'aria-valuetext',
            'aria-roledescription',
            'alt',
            'placeholder',
            'title',
          ].map(name => element.getAttribute(name) ?? ''),
        ].filter(Boolean),
      ),
    );
}

const ENGLISH_WORDS = listEnglishWords();
const USER_TEXT_QUERY =
  "SELECT note FROM ride_requests WHERE note <> '' UNION SELECT body FROM messages";
const display = { ...DEFAULT_DISPLAY, language: 'es' } as const;

for (const entry of CATALOG) {
  test(`acceptance: in Spanish, ${entry.name} has no English text`, async ({ openEntry }) => {
    const { page, data } = await openEntry(entry, display);

    const userTexts = [...queryDatabase(data.stack, USER_TEXT_QUERY).split('\n'), ...PLACE_NAMES];
    const englishTexts = (await listPageTexts(page))
      .map(text => userTexts.reduce((remainder, userText) => remainder.replace(userText, ''), text))
      .filter(text => splitWords(text).some(word => ENGLISH_WORDS.has(word)));
    expect(englishTexts).toEqual([]);
  });
}

import * as resources from './resources';

/** Returns [key, text] for each string in `node`. */
function flattenText(node, prefix) {
  return typeof node === 'string'
    ? [[prefix, node]]
    : Object.entries(node).flatMap(([key, child]) => flattenText(child, `${prefix}.${key}`));
}

/** Chinese has no singular forms. */
function getPlaceholdersByKey(node, feature) {
  const entries = flattenText(node, feature).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]));
}

describe.each(Object.entries(resources))('%s', (feature, { en, zh }) => {
  test('has the same keys and placeholders in both languages', () => {
    expect(getPlaceholdersByKey(zh, feature)).toEqual(getPlaceholdersByKey(en, feature));
  });

  test('has no blank text', () => {
    expect(flattenText({ en, zh }, feature).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

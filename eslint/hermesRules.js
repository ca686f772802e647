// Node and the browser preview have these APIs; Hermes on the phone does not.
const message = 'Hermes does not implement this API.';

export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'TextDecoder', 'structuredClone', 'document', 'window'].map(
      name => ({ name, message })
    ),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Intl', property: 'PluralRules', message },
    { object: 'Intl', property: 'RelativeTimeFormat', message },
    { object: 'Intl', property: 'ListFormat', message },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        "MemberExpression[property.name='formatToParts'][object.callee.property.name='NumberFormat']",
      message,
    },
  ],
  '@typescript-eslint/no-restricted-imports': [
    'error',
    ...['phosphor-react-native', 'date-fns'].map(name => ({
      name,
      allowTypeImports: true,
      message: 'Metro does not tree-shake: import the single module.',
    })),
  ],
};

export const tills = {
  status: {
    known: 'Till known',
    severalKnown: '{{tills, number}} tills known',
    learning: 'Learning: {{examples, number}} of {{needed, number}}',
    unknown: 'Till not known',
  },
  examples_one: '{{count, number}} example',
  examples_other: '{{count, number}} examples',
  automatic: '{{percent}}% automatic',
  share: 'Approved automatically in the last {{days, number}} days',
  about: 'Receipts from a known till pass without the tenant’s name. Those from any other till go to review.',
  empty: {
    title: 'No till is known yet',
    message:
      'Claims are checked by the tenant’s name for now. It takes {{needed, number}} different receipts from one till: photograph them here, or approve claims at the desk.',
  },
  till: {
    photo: 'The latest example',
    missing_one: 'One more receipt from this till makes it known.',
    missing_other: '{{count, number}} more receipts from this till make it known.',
    claims_one: '{{count, number}} approved claim',
    claims_other: '{{count, number}} approved claims',
    specimens_one: '{{count, number}} specimen',
    specimens_other: '{{count, number}} specimens',
    latest: 'Latest: {{date}}',
  },
  forget: {
    action: 'Forget',
    title: 'Forget this till?',
    message: 'Its examples and specimen photos are deleted. Claims and their points stay. New approvals can teach it again.',
    confirm: 'Forget till',
    done: 'Till forgotten',
    gone: 'This till has changed meanwhile. Check the list again.',
  },
  specimen: {
    add: 'Photograph a specimen',
    hint: 'Use the receipt of an ordinary paid sale, and enter its number and date as printed. A specimen earns no points.',
    save: 'Add specimen',
    reading: 'Reading specimen {{receiptNo}}…',
    unused: 'Specimen {{receiptNo}} was not used',
    problem: {
      unreadable: 'Too little of it could be read. Photograph the whole receipt, flat and in good light.',
      no_sale: 'It is not the original receipt of a paid sale. A test print, a copy or a card slip teaches nothing.',
    },
  },
  taught: {
    learning: 'Learning its till: {{examples, number}} of {{needed, number}}',
    known: 'Its till is now known: {{examples, number}} of {{needed, number}}',
    refined: 'Kept as an example of its known till',
  },
  compare: { claimed: 'This claim', known: 'Known till', knownOf: 'Known till {{number}} of {{tills}}', next: 'Next known till' },
};

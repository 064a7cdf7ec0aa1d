export const SUMMARY_FORMATS = [
  'highlights',
  'paragraph',
  'bullets',
  'qa',
  'minutes',
  'actions',
];

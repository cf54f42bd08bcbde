export interface ArticleSection {
  heading: string;
  paragraphs: readonly string[];
}

export const PRIVACY_POLICY: readonly ArticleSection[] = [
  {
    heading: 'What we collect',
    paragraphs: [
      'Nothing. Levelcup has no account, no adverts, no analytics and no tracking. It never connects to the internet and asks for no permissions.',
    ],
  },
  {
    heading: 'What stays on your phone',
    paragraphs: [
      'Two things are saved: your settings (cup size, weight unit and theme), and the ingredients you have pinned, with the time you pinned them.',
      'They are left out of cloud backups and are not copied to a new phone.',
    ],
  },
  {
    heading: 'Recipes you paste',
    paragraphs: [
      'Pasted text is never stored. It is converted on your phone and forgotten when you clear it or the app closes. Levelcup only sees your clipboard when you paste into it.',
    ],
  },
  {
    heading: 'Deleting your data',
    paragraphs: [
      'Clear pins in Settings removes your pins. Uninstalling Levelcup removes everything.',
    ],
  },
];

import { createWordSet } from './createWordSet';

// Every word in this file is in the form that stemWord returns: no final "s".

/** Words that change neither the identity nor the density of any ingredient. */
export const NEUTRAL_DESCRIPTORS = createWordSet(
  'a an the of and & x about plain pure organic natural real regular standard ordinary original',
  'good best high top quality premium favorite favourite other another any your choice more extra',
  'additional optional divided needed taste very well slightly lightly firmly tightly finely',
  'coarsely roughly thinly freshly level leveled levelled spooned unsifted weight',
  'cold cool cooled chilled warm warmed lukewarm tepid hot room fridge temperature temp softened',
  'just excellent highest possible basic pasteurized pasteurised mixed dissolved blended slaked tossed',
  'small medium large store bought homemade free range style brand traditional classic',
);

interface DescriptorRule {
  /** Ingredient ids, or prefixes that end in a hyphen, separated by spaces. */
  ids: string;
  /** Harmless words, in addition to those of the entry's own name and aliases. */
  allowed?: string;
  /** Words that contradict the entry's preparation when they are part of the name. */
  conflictsInName?: string;
  /** Words that contradict it in the name or in a later note. */
  conflicts?: string;
  /** Words that may contradict it in a note, and make it another ingredient in the name. */
  conflictsInNote?: string;
  /** Words in the name or a note that make it another ingredient: "ginger, grated". */
  exclusions?: string;
}

export const DESCRIPTOR_RULES: readonly DescriptorRule[] = [
  {
    ids: 'flour- cornflour cornmeal cocoa almonds-ground semolina',
    allowed: 'sifted sieved fine unbleached bleached enriched stone ground stoneground',
    conflicts: 'packed scooped',
  },
  { ids: 'flour-plain flour-self-raising flour-bread flour-cake', allowed: 'white wheat' },
  { ids: 'flour-wholemeal', allowed: 'white strong bread' },
  { ids: 'cornmeal', allowed: 'white coarse grind instant quick cooking' },
  { ids: 'cocoa', allowed: 'dark processed dutched raw unsweetened' },
  {
    ids: 'sugar-granulated sugar-caster',
    allowed: 'cane white golden fine unrefined granulated sifted',
  },
  { ids: 'sugar-caster', allowed: 'raw' },
  {
    ids: 'sugar-icing',
    allowed: 'white soft',
    conflictsInName: 'sifted sieved',
    conflicts: 'packed',
  },
  {
    ids: 'sugar-brown',
    allowed: 'golden cane unrefined sifted',
    conflicts: 'loosely loose lightly unpacked',
  },
  { ids: 'sugar-demerara', allowed: 'cane' },
  {
    ids: 'honey',
    allowed: 'set raw mild local clover wildflower acacia orange blossom light dark',
  },
  { ids: 'treacle-black', allowed: 'unsulphured unsulfured mild light robust' },
  { ids: 'syrup-maple syrup-corn', allowed: 'dark amber white grade b' },
  {
    ids: 'chocolate-chips',
    allowed: 'semisweet semi sweet bittersweet dark milk white mini miniature unsweetened baking',
    conflictsInName: 'melted',
  },
  {
    ids: 'milk buttermilk cream-soured yoghurt cheese-cream',
    allowed: 'fresh whole full low reduced non half fat lowfat nonfat light lite skim dairy cow',
  },
  {
    ids: 'milk',
    allowed: 'scalded boiling ice lactose',
    exclusions: 'powder powdered dry dried evaporated malted',
  },
  { ids: 'buttermilk', allowed: 'shaken' },
  { ids: 'yoghurt', allowed: 'milk thick unsweetened unflavored live bio probiotic strained' },
  {
    ids: 'cream',
    allowed: 'fresh sweet thick full fat',
    conflictsInName: 'whipped',
    exclusions: 'clotted',
  },
  { ids: 'cheese-cream', conflictsInName: 'whipped' },
  {
    ids: 'cheese-cheddar',
    allowed: 'sharp mild mature strong aged white yellow vintage',
    conflicts: 'cubed diced crumbled packed',
  },
  { ids: 'egg-', allowed: 'fresh', conflictsInName: 'whipped stiffly' },
  { ids: 'egg-white', conflictsInName: 'beaten whisked' },
  { ids: 'egg-yolk', allowed: 'beaten' },
  {
    ids: 'butter',
    allowed:
      'sweet ice soft firm frozen european french irish american cultured grass fed cubed diced',
    conflictsInName: 'whipped grated',
  },
  {
    ids: 'oil-vegetable',
    allowed:
      'vegetable light mild flavorless flavourless flavored flavoured tasting seed frying virgin',
  },
  { ids: 'oil-olive', allowed: 'light mild fruity flavored flavoured italian spanish greek' },
  { ids: 'oil-', allowed: 'crisco pressed expeller refined unrefined' },
  { ids: 'oil-coconut', allowed: 'melted solid' },
  { ids: 'shortening', allowed: 'solid melted all butter flavor flavored' },
  { ids: 'water', allowed: 'boiling boiled ice iced icy filtered fresh spring bottled still hand' },
  {
    ids: 'oats- rice- couscous quinoa pasta- semolina cornmeal',
    allowed: 'uncooked raw dry dried',
    conflictsInNote: 'cooked steamed boiled leftover',
  },
  { ids: 'oats-', allowed: 'whole jumbo instant cook gluten', exclusions: 'steel pinhead groat' },
  { ids: 'rice- quinoa', allowed: 'rinsed' },
  { ids: 'rice-', exclusions: 'medium small short puffed flaked' },
  { ids: 'couscous', allowed: 'instant', exclusions: 'pearl pearled israeli large giant' },
  {
    ids: 'breadcrumbs-',
    allowed: 'fine white unseasoned unflavored',
    exclusions: 'fresh soft panko',
  },
  { ids: 'almonds- walnuts pecans seeds-', allowed: 'toasted roasted raw unsalted' },
  { ids: 'almonds-', allowed: 'blanched unblanched natural superfine' },
  {
    ids: 'walnuts pecans',
    allowed: 'shelled broken minced black california',
    conflicts: 'halve half halved whole',
  },
  { ids: 'coconut-', allowed: 'unsweetened fine' },
  {
    ids: 'raisins',
    allowed: 'dark black white yellow seedless seeded chopped zante california',
    conflicts: 'packed',
    exclusions: 'fresh',
  },
  { ids: 'dates', allowed: 'fresh medjool stoned soft diced', conflicts: 'whole packed' },
  { ids: 'seeds-', allowed: 'hulled unhulled' },
  { ids: 'peanut-butter', allowed: 'chunky unsweetened salted unsalted' },
  { ids: 'baking-powder bicarbonate-of-soda', allowed: 'aluminum gluten sifted' },
  {
    ids: 'yeast-',
    allowed: 'dry dried active acting rise rising granulated granular gold red platinum',
    exclusions: 'fresh',
  },
  { ids: 'salt-table', allowed: 'grain grained ground morton' },
  { ids: 'salt-kosher-', allowed: 'coarse' },
  { ids: 'salt-flaky', conflicts: 'crushed' },
  { ids: 'salt-coarse', allowed: 'grain grained' },
  {
    ids: 'cinnamon-',
    allowed: 'powdered ceylon saigon vietnamese mexican',
    exclusions: 'stick bark',
  },
  { ids: 'ginger-', exclusions: 'fresh grated minced chopped peeled sliced julienned crushed' },
  { ids: 'nutmeg-', allowed: 'grated fresh' },
  {
    ids: 'vanilla-',
    allowed: 'bourbon madagascar mexican clear imitation',
    exclusions: 'bean pod powder',
  },
];

/** Words that show that a grain is measured before it is cooked: "uncooked rice, boiled". */
export const UNCOOKED_WORDS = createWordSet('uncooked raw dry dried');

/** Words of a note that are not part of a name: "I use Morton", "such as canola". */
export const NOTE_FILLER_WORDS = createWordSet(
  'such as like preferably preferred ideally eg e g i we use used prefer recommend either is are work',
);

/** First words of a note that names no ingredient: "see tip", "or less". */
export const REMARK_START_WORDS = createWordSet(
  'see note tip less so as to at enough just cut sift spoon scoop beaten frozen depending any',
  'approx approximately around only cooked do don dont no can but then until twice once over up',
);

/** Adjectives that a comma can separate from their noun: "chopped, toasted pecans". */
export const LIST_ADJECTIVES = createWordSet(
  'chopped toasted roasted shelled pitted sifted melted unsalted salted unsweetened unbleached',
  'packed loosely fine dry dried fresh raw uncooked cooked whole low full fat nonfat light dark',
  'smooth creamy unseasoned vegetable shredded grated sliced blanched',
);

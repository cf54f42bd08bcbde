/**
 * Brands whose name says nothing about the product. A brand of substitutes, such as Splenda or
 * Minute, must not be listed: "Minute rice" is not rice.
 */
export const BRAND_NAMES = [
  "King Arthur, Gold Medal, Pillsbury, Bob's Red Mill, Robin Hood, White Lily, Swans Down, Argo, Albers, Quaker",
  "Allinson's, Doves Farm, McDougalls, Homepride, Odlums, Dr Oetker, Nielsen-Massey",
  "Domino, C&H, Tate & Lyle, Billington's, Silver Spoon, CSR, Grandma's",
  "Hershey's, Nestlé, Toll House, Ghirardelli, Guittard, Valrhona, Callebaut, Cadbury, Reese's, Jif, Skippy",
  "Land O Lakes, Kerrygold, Lurpak, Challenge, Lucerne, Breakstone's, Knudsen, Daisy, Horizon, Dannon, Fage",
  'Kraft, Sargento, Cracker Barrel, Crystal Farms, Eagle Brand, Carnation',
  'Bertolli, Filippo Berio, Wesson, Mazola, Spectrum, Goya, Planters, Fisher, Sun-Maid',
  "McCormick, Spice Islands, Fleischmann's, Red Star, SAF, Clabber Girl, Rumford, Arm & Hammer",
  'Safeway Select, Market Pantry, Archer Farms, Great Value, Kirkland, Tesco, Waitrose, Coles',
  "Woolworths, Sainsbury's, Asda, Trader Joe's, Stonemill",
].flatMap((names) => names.split(', '));

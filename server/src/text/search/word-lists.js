function parseWordList(text) {
  return new Set(text.trim().split(/\s+/));
}

/** Grammar and courtesy words. Search documents omit them. */
export const FUNCTION_WORDS = parseWordList(`
  a about above after again against all also am among an and another any anybody anyone anything are
  as at be because been before being below between both but by can cannot cant could did didn didnt
  do does doesn doesnt doing don done dont during each eg either else etc ever every for from
  further had has have having he hello her here hers hi him his how however i ie if in into is isn
  isnt it its itself just many may me might more most much must my neither no nor not now of off on
  once only onto or other others our out over own per please pls re really regarding same shall she
  should since so some someone something still such than thank thanks that the their them then there
  therefore these they this those though through thus to too under until up upon us versus very via
  vs was we were what when where whether which while who whom whose why will with within without
  wont would yes yet you your
`);

/** Words that any query could hold. They add to a score, but never make an entry related. */
export const COMMON_WORDS = parseWordList(`
  add adult advice advise age aged ago already alternative always answer appreciate approach
  appropriate ask available avoid bad bd best better care case cause change check choice choose
  clinic clinical clinician colleague come common concern condition consider continue current
  currently daily day different doctor dose drug dx effect experience explain female find first
  follow four general get give given go good got gp guidance guideline help high history hour hr hrs
  hx idea important increase information issue keep kg know known lady last less level like likely
  long look low made make male man manage management mane mcg medical medication medicine meds men mg
  mgmt ml month mx need new next nocte normal nurse offer often ok okay old one opinion option patient
  people person plan possible practice practitioner prescribe present prn problem pt pts qds query
  question quick recent recently recommend recommendation reduce repeat require result review right
  risk rx safe safely safety say second see seem seen short soon start stop suggest suggestion
  suitable sure sx symptom tablet take taken tds tell test thing think thought three time tip today
  treat treatment try twice two tx unit unsure use used useful usual usually want way week welcome
  well wk wks woman women wonder work worth year yo yr yrs
`);

/** Abbreviations that are also ordinary words. Each counts only when it is written in capitals. */
export const AMBIGUOUS_ABBREVIATIONS = new Set([
  ...FUNCTION_WORDS,
  ...parseWordList('aids cap cup hit honk im mart mash ms pad pots prep prom'),
]);

/** Words of similar meaning. Each finds the others, at a lower weight than a listed name would. */
export const SYNONYMS = [
  ['bleeding', 'haemorrhage'],
  ['swelling', 'swollen'],
  ['stone', 'calculus', 'calculi'],
  ['tendinopathy', 'tendinitis', 'tendonitis'],
  ['raised', 'high', 'elevated'],
  ['abnormal', 'deranged'],
  ['kidney', 'renal'],
  ['liver', 'hepatic'],
  ['heart', 'cardiac'],
  ['lung', 'pulmonary'],
  ['blocked', 'blockage', 'obstruction', 'obstructed'],
  ['stomach', 'gastric'],
  ['abdominal', 'abdomen', 'abdo', 'tummy'],
  ['eye', 'ocular'],
  ['spine', 'spinal'],
  ['testicle', 'testis', 'testicular'],
  ['ovary', 'ovarian'],
  ['uterus', 'uterine', 'womb'],
  ['vulva', 'vulval', 'vulvar'],
  ['pancreas', 'pancreatic'],
  ['spleen', 'splenic'],
  ['metastases', 'metastasis', 'metastatic', 'mets', 'secondaries'],
  ['skin', 'cutaneous'],
  ['brain', 'cerebral'],
  ['nose', 'nasal'],
  ['vein', 'venous'],
  ['foot', 'feet'],
  ['tooth', 'teeth', 'dental', 'dentist'],
  ['child', 'children', 'childhood', 'paediatric', 'paeds', 'kid', 'toddler'],
  ['baby', 'infant', 'newborn', 'neonate'],
  ['elderly', 'older', 'frail', 'frailty', 'geriatric'],
  ['surgery', 'surgical', 'operation'],
  ['switch', 'swap', 'convert', 'conversion', 'changeover'],
  ['taper', 'wean', 'withdraw', 'deprescribe', 'discontinue'],
];

function parseWordList(text) {
  return new Set(text.trim().split(/\s+/));
}

/** Grammar and courtesy words. Related advice neither indexes nor searches them. */
export const FUNCTION_WORDS = parseWordList(`
  a about above after again against all also am among an and another any anybody anyone anything are
  as at be because been before being below between both but by can cannot could did didn do does
  doesn doing don done during each eg either else etc ever every for from further had has have having
  he hello her here hers hi him his how however i ie if in into is isn it its itself just many may me
  might more most much must my neither no nor not now of off on once only onto or other others our
  out over own per please really regarding same shall she should since so some someone something
  still such than thank thanks that the their them then there therefore these they this those though
  through thus to too under until up upon us versus very via vs was we were what when where whether
  which while who whom whose why will with within without would yes yet you your
`);

/** Words that any query could hold. They add to a score, but never make an entry related. */
export const COMMON_WORDS = parseWordList(`
  add adult advice advise age aged ago already alternative always answer appreciate approach
  appropriate ask available avoid bad bd best better care case cause change check choice choose
  clinic clinical clinician colleague come common concern condition consider continue current
  currently daily day different doctor dose drug effect experience explain female find first follow
  four general get give given go good got gp guidance guideline help high history hour idea
  important increase information issue keep kg know known lady last less level like likely long look
  low made make male man manage management mcg medical medication medicine men mg ml month need new
  next normal nurse offer often ok okay old one opinion option patient people person plan possible
  practice practitioner prescribe present prn problem qds query question quick recent recently
  recommend recommendation reduce repeat require result review right risk safe safely safety say
  second see seem seen short soon start stop suggest suggestion suitable sure symptom tablet take
  taken tds tell test thing think thought three time tip today treat treatment try twice two unit
  unsure use used useful usual usually want way week welcome well woman women wonder work worth year
`);

/** Abbreviations that are also ordinary words. Each counts only when it is written in capitals. */
export const AMBIGUOUS_ABBREVIATIONS = new Set([
  ...FUNCTION_WORDS,
  ...parseWordList('aids cap cup hit honk im mart mash ms pad pots prep prom'),
]);

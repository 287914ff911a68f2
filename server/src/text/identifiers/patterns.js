export function buildPattern(...fragments) {
  return new RegExp(fragments.join(''), 'giu');
}

export function buildCaseSensitivePattern(...fragments) {
  return new RegExp(fragments.join(''), 'gu');
}

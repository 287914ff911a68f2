/**
 * Describes each targetType that is a post.
 *
 * - `resourcePath` is its path in the API and in an app link.
 * - `tabName` lists it, and `screenName` shows it, with its id in the route param `idParam`.
 * - `textField` holds its main text.
 * - `listKey` and `detailKey` are the prefixes of its cache keys.
 */
export const POST_TYPES = {
  query: {
    resourcePath: 'queries',
    tabName: 'Queries',
    screenName: 'QueryDetail',
    idParam: 'queryId',
    textField: 'body',
    listKey: ['queryLists'],
    detailKey: ['queryDetails'],
  },
  databank: {
    resourcePath: 'databank',
    tabName: 'DataBank',
    screenName: 'EntryDetail',
    idParam: 'entryId',
    textField: 'adviceBody',
    listKey: ['entryLists'],
    detailKey: ['entryDetails'],
  },
  hub: {
    resourcePath: 'hub',
    tabName: 'Hub',
    screenName: 'HubItemDetail',
    idParam: 'hubItemId',
    textField: 'summary',
    listKey: ['hubLists'],
    detailKey: ['hubDetails'],
  },
};

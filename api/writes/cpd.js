import { useQueryClient } from '@tanstack/react-query';
import { isInRange } from '../../utils/cpd';
import { CACHE_KEYS } from '../cache/keys';
import { listItems, removeListItems, updateCachedData } from '../cache/lists';
import { apiClient } from '../http/client';
import { ignoreErrorCode, ignoreNotFound } from '../http/RequestError';
import { synchronizeChangedPost } from '../posts/synchronization';
import { useWrite } from './useWrite';
import { patchPost } from './versions';

const LOG_KEYS = [CACHE_KEYS.cpdRecords, CACHE_KEYS.cpdSuggestions];

function compareRecords(first, second) {
  return (
    second.activityDate.localeCompare(first.activityDate) ||
    second.createdAt.localeCompare(first.createdAt)
  );
}

/** Adds `record` to the totals of `page` when `sign` is 1, and subtracts it when `sign` is -1. */
function adjustTotals(page, record, sign) {
  if (!record) {
    return page;
  }
  const minuteCount = sign * record.durationMinutes;
  return {
    ...page,
    recordCount: page.recordCount + sign,
    totalMinutes: page.totalMinutes + minuteCount,
    participatoryMinutes: page.participatoryMinutes + (record.isParticipatory ? minuteCount : 0),
  };
}

/** Puts `record` in date order in the cached log, or removes `recordId` when `record` is undefined. */
function replaceRecord(cacheClient, recordId, record) {
  updateCachedData(cacheClient, CACHE_KEYS.cpdRecords, (data) => {
    const [firstPage, ...laterPages] = data.pages;
    const oldItems = listItems(data);
    const oldRecord = oldItems.find(({ id }) => id === recordId);
    const newRecord = record && isInRange(record.activityDate, firstPage.range) && record;
    const items = [newRecord, ...oldItems.filter(({ id }) => id !== recordId)]
      .filter(Boolean)
      .sort(compareRecords);

    const totals = adjustTotals(adjustTotals(firstPage, oldRecord, -1), newRecord, 1);
    const emptyPages = laterPages.map((page) => ({ ...page, items: [] }));
    return { ...data, pages: [{ ...totals, items }, ...emptyPages] };
  });
}

function buildContent(values) {
  const { title, activityDate, isParticipatory, learning, benefit, codeTheme } = values;
  return {
    title,
    activityDate,
    durationMinutes: Number(values.durationMinutes),
    isParticipatory,
    learning,
    benefit,
    codeTheme,
    identifiersReviewed: values.identifiersReviewed,
  };
}

function patchRecord(values) {
  const { id, expectedVersion } = values;
  // An unchanged copiedTitle is omitted, because the server can have erased it since.
  const title = values.title === values.copiedTitle ? undefined : values.title;
  return patchPost(`/cpd-records/${id}`, { ...buildContent(values), title, expectedVersion });
}

/** `id_conflict` means that an earlier attempt created the record, so the new values update it. */
async function postRecord(values) {
  const { id, targetType, targetId } = values;
  const record = await apiClient
    .post('/cpd-records', { id, targetType, targetId, ...buildContent(values) })
    .catch(ignoreErrorCode('id_conflict'));
  return record ?? patchRecord(values);
}

function storeRecord(cacheClient, record) {
  replaceRecord(cacheClient, record.id, record);
  removeListItems(
    cacheClient,
    CACHE_KEYS.cpdSuggestions,
    ({ targetId }) => targetId === record.targetId,
  );
}

export function useCreateCpdRecord() {
  const cacheClient = useQueryClient();

  async function sendRequest(values) {
    try {
      return await postRecord(values);
    } catch (error) {
      if (error.code === 'not_found' && values.targetId) {
        await synchronizeChangedPost(cacheClient, values.targetId);
      }
      throw error;
    }
  }

  return useWrite({ sendRequest, updateCache: storeRecord, staleKeys: LOG_KEYS });
}

export function useUpdateCpdRecord() {
  return useWrite({
    sendRequest: patchRecord,
    updateCache: storeRecord,
    staleKeys: LOG_KEYS,
  });
}

export function useDeleteCpdRecord(recordId) {
  return useWrite({
    sendRequest: () => apiClient.delete(`/cpd-records/${recordId}`).catch(ignoreNotFound),
    updateCache: (cacheClient) => replaceRecord(cacheClient, recordId),
    staleKeys: LOG_KEYS,
  });
}

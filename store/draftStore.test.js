import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDraft, useDraftStore } from './draftStore';

test.each([
  [{ title: 7, body: 'Text' }, { body: 'Text' }],
  [{ body: 'Text', conditionTags: [null] }, { body: 'Text' }],
  [
    { body: 'Text', careSetting: {}, categoryId: null },
    { body: 'Text', categoryId: null },
  ],
  [{ learning: 'Text', activityDate: '2027-13-45' }, { learning: 'Text' }],
  [null, undefined],
])('the saved draft %j is restored as %j', async (draft, expectedDraft) => {
  const state = { draftsByUserId: { 'user-id': { 'query:new': draft } } };
  await AsyncStorage.setItem('conferwell.drafts', JSON.stringify({ version: 2, state }));

  await useDraftStore.persist.rehydrate();

  expect(getDraft('user-id', 'query:new')).toEqual(expectedDraft);
});

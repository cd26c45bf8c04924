import { DEFAULT_PROJECT_ID } from '../../test/builders';
import { openTestAccount } from '../../test/openTestAccount';
import { UNEXPECTED_RESPONSE_CODE } from '../api/ApiError';
import { getQuickNoteOptions } from './quickNoteQueries';

const note = { id: 'note', projectId: DEFAULT_PROJECT_ID, contentHtml: '<p>Door code</p>' };

/** Returns the cached note after its refetch was answered with 404 and `code`. */
async function refetchMissingNote(code) {
  const { account, backend } = await openTestAccount();
  const options = getQuickNoteOptions(account, note);
  account.queryClient.setQueryData(options.queryKey, note);
  backend.refuse('GET /quick-notes/{id}', 404, code);
  await account.queryClient.prefetchQuery({ ...options, staleTime: 0 });
  return account.queryClient.getQueryData(options.queryKey);
}

test('the server’s 404 removes the cached note', async () => {
  expect(await refetchMissingNote('not_found')).toBeNull();
});

test('a proxy’s 404 keeps the cached note', async () => {
  expect(await refetchMissingNote(UNEXPECTED_RESPONSE_CODE)).toEqual(note);
});

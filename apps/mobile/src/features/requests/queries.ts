import { router } from 'expo-router';
import { queryClient } from '../../api/query-client';
import { useApiPages, useApiQuery } from '../../api/use-api-query';
import { type SubmittedForm, useSubmit } from '../../api/use-submit';

const REQUEST_KEY = 'GET /requests/:id';

export function useRequests(customerNo: string) {
  return useApiPages('GET /customers/:no/requests', { params: { no: customerNo }, query: {} });
}

export function useRequest(id: string) {
  return useApiQuery(REQUEST_KEY, { params: { id } });
}

/** Files a request, then opens the request's own screen above the list. */
export function useRequestSubmission(form: SubmittedForm) {
  return useSubmit('POST /customers/:no/requests', {
    form,
    onSuccess(request) {
      queryClient.setQueryData([REQUEST_KEY, { params: { id: request.id } }], request);
      router.dismissTo('/requests');
      router.push(`/requests/${request.id}`);
    },
  });
}
